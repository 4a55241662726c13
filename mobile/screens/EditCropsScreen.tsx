import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { CropSelector } from '@/components/setup/CropSelector';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useCropSelectionForm } from '@/hooks/useCropSelectionForm';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/routes';
import type { CropSelection } from '@/services/profile.service';

export function EditCropsScreen({ navigation }: ScreenProps<'EditCrops'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useServices();
  const save = useSave();
  const showSnackbar = useSnackbar();
  const savedSelection = pick(useProfile(), ['crops', 'grapeVarieties', 'oliveCultivars']);

  function saveSelection(selection: CropSelection): void {
    save(
      profile.update(current => current && { ...current, ...selection }),
      () => {
        navigation.popToTop();
        showSnackbar({ message: t('settings.cropsSaved') });
      }
    );
  }

  const form = useCropSelectionForm(savedSelection, saveSelection);
  return (
    <StackScreen
      title={t('settings.crops')}
      footer={
        <>
          {form.errorMessage && <FieldError message={form.errorMessage} />}
          <Button label={t('common.save')} onPress={form.submitSelection} />
        </>
      }
    >
      <ScreenScrollView>
        <CropSelector selection={form.selection} onChange={form.setSelection} />
      </ScreenScrollView>
    </StackScreen>
  );
}
