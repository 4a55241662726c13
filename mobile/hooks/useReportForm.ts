import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REPORTS_PER_DAY, type ReportContent, reportContentSchema } from '@rugiada/contract';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { playSuccessHaptic } from '@/device/haptics';
import { createDefaultValues, type ReportFormInput, type ReportPrefill } from '@/utils/reportForm';

import { useIsOnline } from './useIsOnline';
import { type ReportLocation, useReportLocation } from './useReportLocation';
import { type ReportPhoto, useReportPhoto } from './useReportPhoto';
import { useSave } from './useSave';

interface ReportForm {
  form: UseFormReturn<ReportFormInput, unknown, ReportContent>;
  photo: ReportPhoto;
  location: ReportLocation;
  status: 'editing' | 'daily_limit' | 'queued';
  hasUnsavedChanges: boolean;
  submitForm: () => void;
}

export function useReportForm(prefill: ReportPrefill): ReportForm {
  const { t } = useTranslation();
  const { generateUuid, reports } = useServices();
  const isOnline = useIsOnline();
  const save = useSave();
  const showSnackbar = useSnackbar();
  const photo = useReportPhoto();
  const location = useReportLocation();
  // One id per form makes a repeated submission idempotent.
  const [localId] = useState(() => generateUuid());
  const [status, setStatus] = useState<ReportForm['status']>(() =>
    reports.isDailyLimitReached() ? 'daily_limit' : 'editing'
  );
  const form = useForm<ReportFormInput, unknown, ReportContent>({
    resolver: zodResolver(reportContentSchema),
    mode: 'onChange',
    defaultValues: createDefaultValues(useProfile(), prefill),
  });

  async function saveReport(content: ReportContent): Promise<void> {
    const draft = { ...content, localId, photoUri: photo.fileName, position: location.position };
    const result = await reports.submitReport(draft);
    setStatus(result);
    if (result === 'daily_limit') {
      const message = t('reports.dailyLimit.title', { maxCount: MAX_REPORTS_PER_DAY });
      showSnackbar({ message, isError: true });
      return;
    }
    playSuccessHaptic();
    showSnackbar({ message: t(isOnline ? 'reports.form.saved' : 'reports.form.savedOffline') });
  }

  function submitForm(): void {
    // An open keyboard would cover the snackbar.
    Keyboard.dismiss();
    save(form.handleSubmit(saveReport)());
  }

  const hasChanges = form.formState.isDirty || photo.fileName !== null;
  const hasUnsavedChanges = hasChanges && status !== 'queued';
  return { form, photo, location, status, hasUnsavedChanges, submitForm };
}
