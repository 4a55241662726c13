import { getRiskLevel } from '@rugiada/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { addCalendarDays } from '@/utils/dates';

import { TrendAxes } from './TrendAxes';
import { CHART_HEIGHT } from './trendGeometry';
import { TrendLine } from './TrendLine';

interface TrendChartProps {
  trend: (number | null)[];
  /** The date of `trend[0]`. */
  startDate: string;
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
          <TrendAxes startDate={startDate} width={width} />
          <TrendLine trend={trend} width={width} />
        </Svg>
      )}
    </View>
  );
}
