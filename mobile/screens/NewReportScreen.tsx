import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { MAX_REPORTS_PER_DAY } from '@rugiada/contract';
import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/navigation/StackScreen';
import { FormScrollView } from '@/components/reports/form/FormScrollView';
import { NoteField } from '@/components/reports/form/NoteField';
import { ObservationFields } from '@/components/reports/form/ObservationFields';
import { PhotoField } from '@/components/reports/form/PhotoField';
import { PositionField } from '@/components/reports/form/PositionField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useColors } from '@/contexts/PaletteContext';
import { useReportForm } from '@/hooks/useReportForm';
import type { ScreenProps } from '@/navigation/routes';

export function NewReportScreen({ navigation, route }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const showDialog = useConfirmDialog();
  const { form, photo, location, status, hasUnsavedChanges, submitForm } = useReportForm(
    route.params
  );

  async function confirmDiscard(blockedAction: NavigationAction): Promise<void> {
    const result = await showDialog({
      icon: 'file-remove-outline',
      title: t('reports.form.discard.title'),
      message: t('reports.form.discard.message'),
      confirmLabel: t('reports.form.discard.confirm'),
      cancelLabel: t('reports.form.discard.cancel'),
      isDestructive: true,
    });
    if (result === 'confirm') navigation.dispatch(blockedAction);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmDiscard(data.action));

  // An effect, so that it runs after the render that turns usePreventRemove off.
  useEffect(() => {
    if (status === 'queued') {
      navigation.popTo('Tabs', { screen: 'Reports', params: { list: 'own' } });
    }
  }, [status, navigation]);

  return (
    <StackScreen
      title={t('reports.form.title')}
      footer={
        <Button
          label={t(location.isLocating ? 'setup.location.locating' : 'reports.form.submit')}
          isBusy={location.isLocating || form.formState.isSubmitting}
          isDisabled={photo.pendingSource !== null}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <FormScrollView>
          {status === 'daily_limit' && (
            <Banner
              tone={colors.warning}
              icon="calendar-alert"
              title={t('reports.dailyLimit.title', { maxCount: MAX_REPORTS_PER_DAY })}
              message={t('reports.dailyLimit.message')}
            />
          )}
          <ObservationFields />
          <PhotoField photo={photo} />
          <NoteField />
          <PositionField location={location} />
        </FormScrollView>
      </FormProvider>
    </StackScreen>
  );
}
