import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RiskRow } from '@/components/risks/RiskRow';
import { SusceptibilityNote } from '@/components/risks/SusceptibilityNote';
import { Card } from '@/components/ui/Card';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import type { RiskEntry } from '@/utils/bulletin/risks';

import { TrendBars } from './TrendBars';

/** In a narrower window a risk's name, trend and level do not fit on one line. */
const MIN_TREND_WINDOW_WIDTH = 360;

export function VarietyRisksCard({ entries }: { entries: RiskEntry[] }): ReactElement {
  const { t } = useTranslation();
  const isTrendVisible = useScaledWindowWidth() >= MIN_TREND_WINDOW_WIDTH;
  return (
    <Card
      title={t('crops.risks.title')}
      caption={t(isTrendVisible ? 'crops.risks.caption' : 'common.today')}
      style={styles.card}
    >
      {entries.map(entry => {
        const { code, risk } = entry;
        return (
          <RiskRow
            key={code}
            entry={entry}
            accessory={isTrendVisible && risk && <TrendBars risk={risk} />}
            footer={
              risk?.susceptibility && <SusceptibilityNote susceptibility={risk.susceptibility} />
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
});
