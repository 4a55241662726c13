import {
  FIRST_ESTIMATED_DAY_INDEX,
  getRiskLevel,
  MAX_SCORE,
  MIN_SCORE_BY_LEVEL,
} from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Rect, Text } from 'react-native-svg';

import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { LEVEL_COLORS } from '@/theme/colors';
import { FONTS } from '@/theme/typography';
import { addCalendarDays } from '@/utils/dates';

import { getDayX, getScoreY, PLOT } from './trendGeometry';

const BAND_HEIGHT = PLOT.height / MIN_SCORE_BY_LEVEL.length;
const LABELLED_DAY_INDEXES = [0, 4, 8, 12];
const LABEL_GAP = 8;
const DAY_LABEL_Y = PLOT.top + PLOT.height + 21;

/** From the middle of a label to its baseline. */
const BASELINE_OFFSET = 4;

export function TrendAxes({
  startDate,
  width,
}: {
  startDate: string;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const estimateX = getDayX(FIRST_ESTIMATED_DAY_INDEX - 0.5, width);
  const labelStyle = { fill: colors.textCaption, fontFamily: FONTS.medium, fontSize: 12 };
  return (
    <G>
      {MIN_SCORE_BY_LEVEL.map(score => (
        <Rect
          key={score}
          x={PLOT.left}
          y={getScoreY(score) - BAND_HEIGHT}
          width={width - PLOT.left}
          height={BAND_HEIGHT - 1}
          fill={LEVEL_COLORS[getRiskLevel(score)]}
          opacity={colors.isDark ? 0.2 : 0.13}
        />
      ))}
      {[...MIN_SCORE_BY_LEVEL, MAX_SCORE].map(score => (
        <Text
          key={score}
          x={PLOT.left - LABEL_GAP}
          y={getScoreY(score) + BASELINE_OFFSET}
          textAnchor="end"
          {...labelStyle}
        >
          {score}
        </Text>
      ))}
      {LABELLED_DAY_INDEXES.map(index => (
        <Text
          key={index}
          x={getDayX(index, width)}
          y={DAY_LABEL_Y}
          textAnchor="middle"
          {...labelStyle}
        >
          {index === 0 ? t('common.today') : formatDate(addCalendarDays(startDate, index), 'EEE d')}
        </Text>
      ))}
      <Line
        x1={estimateX}
        x2={estimateX}
        y1={4}
        y2={getScoreY(0)}
        stroke={colors.controlOutline}
        strokeDasharray="2 3"
      />
      <Text x={estimateX + LABEL_GAP} y={PLOT.top - LABEL_GAP} {...labelStyle}>
        {t('terms.modelEstimate')}
      </Text>
    </G>
  );
}
