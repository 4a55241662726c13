import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';

import { useStoredValue } from './useStoredValue';

interface DataDeletion {
  /** Listed reports that the server holds or may hold. */
  sentReportCount: number;
  /** Above 0 once `withdrawAndDelete` has stopped without deleting. */
  failedWithdrawalCount: number;
  isBusy: boolean;
  /** Always withdraws the reports that were deleted earlier and are still on the server. */
  withdrawAndDelete: (includesSentReports: boolean) => void;
  deleteData: () => void;
}

/** `onFailure` is called when the data could not be deleted. */
export function useDataDeletion(onFailure: () => void): DataDeletion {
  const { t } = useTranslation();
  const { deleteLocalData, reports } = useServices();
  const showSnackbar = useSnackbar();
  const sentReports = useStoredValue(reports.state).reports.filter(
    report => report.mayBeOnServer && !report.isDeleted
  );

  const withdrawal = useMutation({ mutationFn: reports.withdrawReports });
  const deletion = useMutation({
    mutationFn: deleteLocalData,
    onError: () => {
      onFailure();
      showSnackbar({ message: t('reports.deleteData.error'), isError: true });
    },
  });

  function withdrawAndDelete(includesSentReports: boolean): void {
    // A callback passed to mutate is skipped after unmounting, so Cancel prevents the deletion.
    withdrawal.mutate(includesSentReports ? 'all' : 'deleted', {
      onSuccess: failedCount => {
        if (failedCount === 0) deletion.mutate();
      },
    });
  }

  return {
    sentReportCount: sentReports.length,
    failedWithdrawalCount: withdrawal.data ?? 0,
    isBusy: withdrawal.isPending || deletion.isPending,
    withdrawAndDelete,
    deleteData: () => deletion.mutate(),
  };
}
