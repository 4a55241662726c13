import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { FieldReport } from '@/services/reports/reportStore';

import { useIsOnline } from './useIsOnline';
import { useSave } from './useSave';
import { useStoredValue } from './useStoredValue';

interface OwnReports {
  visibleReports: FieldReport[];
  /** Deleted reports whose withdrawal has failed or awaits a connection. */
  delayedWithdrawalCount: number;
  retryReport: (report: FieldReport) => void;
  confirmDeletion: (report: FieldReport) => Promise<void>;
}

export function useOwnReports(): OwnReports {
  const { t } = useTranslation();
  const { reports } = useServices();
  const isOnline = useIsOnline();
  const save = useSave();
  const showDialog = useConfirmDialog();
  const showSnackbar = useSnackbar();
  const [deletedReports, visibleReports] = partition(
    useStoredValue(reports.state).reports,
    report => report.isDeleted
  );

  async function confirmDeletion({ localId, mayBeOnServer }: FieldReport): Promise<void> {
    const result = await showDialog({
      icon: 'trash-can-outline',
      title: t('reports.own.delete.title'),
      message: t(`reports.own.delete.${mayBeOnServer ? 'sentMessage' : 'localMessage'}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (result !== 'confirm') return;
    save(reports.deleteReport(localId), () =>
      showSnackbar({ message: t('reports.own.delete.done') })
    );
  }

  const delayedWithdrawals = deletedReports.filter(report => !isOnline || report.attempts > 0);
  return {
    visibleReports,
    delayedWithdrawalCount: delayedWithdrawals.length,
    retryReport: report => save(reports.retryReport(report.localId)),
    confirmDeletion,
  };
}
