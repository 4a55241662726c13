import type { Phenology } from '@rugiada/contract';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BudbreakCountdown } from '@/components/vineyard/BudbreakCountdown';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatStageName } from '@/utils/bulletin/phenology';

import { StageStepper } from './StageStepper';

const MONTH_PART_DAY_COUNT = 10;

/** A predicted stage can be off by a week or more, so its date is shown as a third of a month. */
function getMonthPart(date: string): 'early' | 'middle' | 'late' {
  const dayOfMonth = parseISO(date).getDate();
  if (dayOfMonth <= MONTH_PART_DAY_COUNT) return 'early';
  return dayOfMonth <= 2 * MONTH_PART_DAY_COUNT ? 'middle' : 'late';
}

export function StageProgress({ phenology }: { phenology: Phenology }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const { crop, stage, stageDate, nextStage, nextStageDate, daysToBudbreak } = phenology;
  const hasCountdown = crop === 'vine' && daysToBudbreak !== null;
  const stageName = formatStageName(phenology, t);

  function formatNextStage(): string {
    const nextStageName = t(`terms.stage.${crop}.${nextStage}`).toLowerCase();
    if (hasCountdown || nextStageDate === null) {
      return t('crops.stage.next', { stage: nextStageName });
    }
    return t(`crops.stage.nextInMonth.${getMonthPart(nextStageDate)}`, {
      stage: nextStageName,
      month: formatDate(nextStageDate, 'MMMM'),
    });
  }

  return (
    <View style={styles.container}>
      {hasCountdown ? (
        <BudbreakCountdown
          dayCount={daysToBudbreak}
          dormancyDate={stageDate}
          budbreakDate={nextStageDate}
        />
      ) : (
        <View accessible style={styles.heading}>
          <AppText variant="overline">{t('crops.stage.title')}</AppText>
          <AppText variant="headline">{stageName}</AppText>
        </View>
      )}
      <StageStepper crop={crop} stage={stage} />
      <View style={styles.captions}>
        <AppText variant="tag" color={colors.crop[crop].foreground}>
          {hasCountdown || stageDate === null
            ? t('crops.stage.current', { stage: stageName.toLowerCase() })
            : t('crops.stage.since', { date: formatDate(stageDate, 'd MMMM') })}
        </AppText>
        <AppText variant="caption">{formatNextStage()}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  heading: { gap: 4 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
});
