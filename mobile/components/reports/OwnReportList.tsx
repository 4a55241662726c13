import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useColors } from '@/contexts/PaletteContext';
import { useOwnReports } from '@/hooks/useOwnReports';

import { OwnReportCard } from './OwnReportCard';
import { ReportList } from './ReportList';

interface OwnReportListProps {
  header: ReactElement;
  onCreateReport: () => void;
}

export function OwnReportList({ header, onCreateReport }: OwnReportListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { visibleReports, delayedWithdrawalCount, retryReport, confirmDeletion } = useOwnReports();
  return (
    <ReportList
      // The key returns the list to its top when a report is added.
      key={visibleReports[0]?.localId}
      data={visibleReports}
      keyExtractor={report => report.localId}
      renderItem={({ item: report }) => (
        <OwnReportCard
          report={report}
          onRetry={() => retryReport(report)}
          onDelete={() => void confirmDeletion(report)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          {delayedWithdrawalCount > 0 && (
            <Banner
              tone={colors.info}
              icon="delete-clock-outline"
              title={t('reports.own.pendingWithdrawal.title', { count: delayedWithdrawalCount })}
              message={t('reports.own.pendingWithdrawal.message')}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyView
          icon="bullhorn-outline"
          title={t('reports.own.empty.title')}
          message={t('reports.own.empty.message')}
        >
          <Button
            label={t('reports.own.empty.action')}
            variant="secondary"
            onPress={onCreateReport}
          />
        </EmptyView>
      }
    />
  );
}
