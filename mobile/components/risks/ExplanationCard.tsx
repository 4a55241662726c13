import type { Risk } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatters } from '@/hooks/useFormatters';

import { FactorRow } from './FactorRow';

export function ExplanationCard({ risk }: { risk: Risk }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = risk.isInSeason
    ? t('risk.explanationTitle', { level: t(`terms.level.${risk.level}`).toLowerCase() })
    : t('risk.outOfSeasonTitle');
  return (
    <Card title={title} caption={t('risk.factorDay', { day: formatDate(risk.peakDate, 'EEE d') })}>
      <AppText>{risk.explanation}</AppText>
      {risk.factors.map(factor => (
        <FactorRow key={`${factor.name} ${factor.comparison}`} factor={factor} />
      ))}
    </Card>
  );
}
