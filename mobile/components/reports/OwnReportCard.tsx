import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { FieldReport } from '@/services/reports/reportStore';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { countDaysBetween } from '@/utils/dates';
import { formatReportTitle, formatUploadProgress } from '@/utils/reportText';

import { PhotoThumbnail } from './PhotoThumbnail';
import { ReportStatusTag } from './ReportStatusTag';
import { ReportSummary } from './ReportSummary';

interface OwnReportCardProps {
  report: FieldReport;
  onRetry: () => void;
  onDelete: () => void;
}

export function OwnReportCard({ report, onRetry, onDelete }: OwnReportCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const { note, observedAt, photoUri, status } = report;
  const progressText = formatUploadProgress(report, useIsOnline(), t, formatters);
  const dayText = formatters.formatRelativeDay(observedAt);
  const isToday = countDaysBetween(useCurrentDate(), observedAt) === 0;
  const timeText = isToday ? `${dayText} ${formatters.formatTime(observedAt)}` : dayText;
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <ReportSummary report={report} timeText={timeText}>
          <ReportStatusTag status={status} />
        </ReportSummary>
        {(photoUri !== null || note !== '') && (
          <View style={styles.attachments}>
            {photoUri !== null && <PhotoThumbnail fileName={photoUri} />}
            <AppText style={styles.text}>{note}</AppText>
          </View>
        )}
        {status === 'failed' && (
          <AppText variant="caption" color={colors.danger.foreground}>
            {progressText}
          </AppText>
        )}
      </View>
      <Divider />
      <View style={styles.footer}>
        {status === 'failed' ? (
          <Touchable aria-label={t('common.retry')} onPress={onRetry} style={styles.retryButton}>
            <Icon name="refresh" color={colors.primary} />
            <AppText variant="button" color={colors.primary}>
              {t('common.retry')}
            </AppText>
          </Touchable>
        ) : (
          <AppText variant="caption" style={styles.text}>
            {progressText}
          </AppText>
        )}
        <IconButton
          icon="trash-outline"
          label={t('reports.own.delete.label', { title: formatReportTitle(report, t) })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  content: { gap: 10, paddingBottom: 12 },
  attachments: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
    paddingVertical: 3,
  },
  retryButton: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
});
