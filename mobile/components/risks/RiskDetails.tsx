import type { Bulletin, Risk } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';

import { ActionCard } from './ActionCard';
import { ExplanationCard } from './ExplanationCard';
import { SusceptibilityNote } from './SusceptibilityNote';
import { TrendChart } from './TrendChart';

export function RiskDetails({ bulletin, risk }: { bulletin: Bulletin; risk: Risk }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const currentDate = useCurrentDate();
  const { formatNumber } = useFormatters();
  const { reportAdjustment, susceptibility, variety } = risk;
  return (
    <>
      <ActionCard bulletin={bulletin} risk={risk} />
      {reportAdjustment && (
        <Banner
          tone={colors.caution}
          icon="bullhorn"
          title={t('risk.reports.title', { count: reportAdjustment.reportCount })}
          message={t('risk.reports.message', {
            scoreIncrease: formatNumber(reportAdjustment.scoreIncrease),
          })}
        />
      )}
      <Card title={t('risk.trendTitle')}>
        <TrendChart trend={risk.trend} startDate={currentDate} />
        {risk.trend.includes(null) && <AppText variant="caption">{t('risk.partialTrend')}</AppText>}
      </Card>
      <ExplanationCard risk={risk} />
      {susceptibility && variety && (
        <Card title={t('risk.susceptibility.title', { variety: t(`terms.variety.${variety}`) })}>
          <SusceptibilityNote susceptibility={susceptibility} />
        </Card>
      )}
    </>
  );
}
