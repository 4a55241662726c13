import {
  FIRST_ESTIMATED_DAY_INDEX,
  FORECAST_DAY_COUNT,
  getRiskLevel,
  MAX_SCORE,
  MIN_SCORE_BY_LEVEL,
} from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { LEVEL_COLORS } from '@/theme/colors';
import { FONTS } from '@/theme/typography';
import { addCalendarDays } from '@/utils/dates';

const CHART_HEIGHT = 188;
const PLOT = { left: 32, top: 22, height: 136 };
const POINT_MARGIN = 8;
const BAND_HEIGHT = PLOT.height / MIN_SCORE_BY_LEVEL.length;
const LABELLED_DAY_INDEXES = [0, 4, 8, 12];

interface TrendChartProps {
  trend: (number | null)[];
  /** The date of `trend[0]`. */
  startDate: string;
}

function getY(score: number): number {
  return PLOT.top + PLOT.height * (1 - score / MAX_SCORE);
}

function getX(dayIndex: number, chartWidth: number): number {
  const lineWidth = chartWidth - PLOT.left - 2 * POINT_MARGIN;
  return PLOT.left + POINT_MARGIN + (lineWidth * dayIndex) / (FORECAST_DAY_COUNT - 1);
}

/** The line is interrupted at each null score. */
function createLinePath(scores: (number | null)[], chartWidth: number): string {
  return scores
    .map((score, index) => {
      const command = typeof scores[index - 1] === 'number' ? 'L' : 'M';
      return score === null ? '' : `${command}${getX(index, chartWidth)} ${getY(score)}`;
    })
    .join('');
}

function ChartAxes({ startDate, width }: { startDate: string; width: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const estimateX = getX(FIRST_ESTIMATED_DAY_INDEX - 0.5, width);
  const labelStyle = { fill: colors.textCaption, fontFamily: FONTS.medium, fontSize: 12 };
  return (
    <G>
      {MIN_SCORE_BY_LEVEL.map(score => (
        <Rect
          key={score}
          x={PLOT.left}
          y={getY(score) - BAND_HEIGHT}
          width={width - PLOT.left}
          height={BAND_HEIGHT - 1}
          fill={LEVEL_COLORS[getRiskLevel(score)]}
          opacity={colors.isDark ? 0.2 : 0.13}
        />
      ))}
      {[...MIN_SCORE_BY_LEVEL, MAX_SCORE].map(score => (
        <Text key={score} x={PLOT.left - 8} y={getY(score) + 4} textAnchor="end" {...labelStyle}>
          {score}
        </Text>
      ))}
      {LABELLED_DAY_INDEXES.map(index => (
        <Text
          key={index}
          x={getX(index, width)}
          y={getY(0) + 21}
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
        y2={getY(0)}
        stroke={colors.controlOutline}
        strokeDasharray="2 3"
      />
      <Text x={estimateX + 6} y={14} {...labelStyle}>
        {t('terms.modelEstimate')}
      </Text>
    </G>
  );
}

function ChartLine({ trend, width }: { trend: (number | null)[]; width: number }): ReactElement {
  const colors = useColors();
  const forecastScores = trend.slice(0, FIRST_ESTIMATED_DAY_INDEX);
  const estimatedScores = trend.map((score, index) =>
    index >= FIRST_ESTIMATED_DAY_INDEX - 1 ? score : null
  );
  return (
    <G stroke={colors.primary} strokeLinejoin="round">
      <Path d={createLinePath(forecastScores, width)} fill="none" strokeWidth={3} />
      <Path
        d={createLinePath(estimatedScores, width)}
        fill="none"
        strokeWidth={2.5}
        strokeDasharray="5 5"
      />
      {forecastScores.map(
        (score, index) =>
          score !== null && (
            <Circle
              key={index}
              cx={getX(index, width)}
              cy={getY(score)}
              r={index === 0 ? 6 : 3.5}
              fill={index === 0 ? colors.accent : colors.surface}
              strokeWidth={2}
            />
          )
      )}
    </G>
  );
}

export function TrendChart({ trend, startDate }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const [width, setWidth] = useState(0);
  const dayDescriptions = trend.map((score, index) => {
    const level = score === null ? 'unknown' : getRiskLevel(score);
    return `${formatRelativeDay(addCalendarDays(startDate, index))}: ${t(`terms.level.${level}`)}`;
  });
  return (
    <View
      accessible
      role="img"
      aria-label={dayDescriptions.join(', ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartAxes startDate={startDate} width={width} />
          <ChartLine trend={trend} width={width} />
        </Svg>
      )}
    </View>
  );
}
