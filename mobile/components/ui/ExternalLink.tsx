import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '@/contexts/SnackbarContext';
import type { TextVariant } from '@/theme/typography';

import { TextButton } from './TextButton';

interface ExternalLinkProps {
  label: string;
  url: string;
  variant?: TextVariant;
}

export function ExternalLink({ label, url, variant }: ExternalLinkProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      showSnackbar({ message: t('common.linkError'), isError: true })
    );
  }

  return <TextButton role="link" label={label} variant={variant} onPress={openUrl} />;
}
