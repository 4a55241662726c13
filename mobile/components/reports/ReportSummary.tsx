import type { NearbyReport } from '@rugiada/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';
import type { FieldReport } from '@/services/reports/reportStore';
import { formatReportTitle } from '@/utils/reportText';

import { CATEGORY_PICTOGRAMS } from './categoryPictograms';

/** The width of the longest word of a title. With less space the tag moves below the title. */
const MIN_TITLE_WIDTH = 102;

interface ReportSummaryProps extends PropsWithChildren {
  report: FieldReport | NearbyReport;
  timeText: string;
}

/** The head of a report card. `children` is the tag that follows the title. */
export function ReportSummary({ report, timeText, children }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { category, crop, severity, suspectedRiskCode } = report;
  const pictogram = suspectedRiskCode
    ? ALERT_TYPE_PICTOGRAMS[suspectedRiskCode]
    : CATEGORY_PICTOGRAMS[category];
  const variety = 'variety' in report ? report.variety : null;
  const plantName = variety ? t(`terms.variety.${variety}`) : t(`terms.crop.${crop}`);
  return (
    <View style={styles.summary}>
      <RoundIcon name={pictogram} tone={colors.crop[crop]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="row" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {formatReportTitle(report, t)}
          </AppText>
          {children}
        </View>
        <AppText variant="caption">
          {[plantName, t(`reports.severity.${severity}`), timeText].join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
