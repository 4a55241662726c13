import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/contexts/SnackbarContext';

type Save = (write: Promise<unknown>, onSaved?: () => void) => void;

/** Returns a function that awaits a storage write and tells the user if it fails. */
export function useSave(): Save {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (write, onSaved) => {
    write.then(onSaved, () => showSnackbar({ message: t('common.saveError'), isError: true }));
  };
}
