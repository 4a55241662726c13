import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WithdrawalCheckbox } from '@/components/reports/WithdrawalCheckbox';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDataDeletion } from '@/hooks/useDataDeletion';

/** Both steps share one modal, because iOS cannot present a modal while another one is closing. */
export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [includesSentReports, setIncludesSentReports] = useState(false);
  const { sentReportCount, failedWithdrawalCount, isBusy, withdrawAndDelete, deleteData } =
    useDataDeletion(onClose);
  const sharedProps = { isDestructive: true, isBusy, onCancel: onClose, onDismiss: onClose };

  if (failedWithdrawalCount > 0) {
    return (
      <ConfirmDialog
        {...sharedProps}
        icon="cloud-off-outline"
        title={t('reports.deleteData.withdrawalFailed.title', { count: failedWithdrawalCount })}
        message={t('reports.deleteData.withdrawalFailed.message')}
        confirmLabel={t('reports.deleteData.withdrawalFailed.confirm')}
        onConfirm={deleteData}
      />
    );
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      icon="trash-can-outline"
      title={t('reports.deleteData.title')}
      message={t('reports.deleteData.message')}
      confirmLabel={t('reports.deleteData.confirm')}
      onConfirm={() => withdrawAndDelete(includesSentReports)}
    >
      {sentReportCount > 0 && (
        <WithdrawalCheckbox
          reportCount={sentReportCount}
          isChecked={includesSentReports}
          onChange={setIncludesSentReports}
        />
      )}
    </ConfirmDialog>
  );
}
