import { FIRST_ESTIMATED_DAY_INDEX } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/contexts/PaletteContext';

import { getDayX, getScoreY } from './trendGeometry';

/** The line is interrupted at each null score. */
function createLinePath(scores: (number | null)[], chartWidth: number): string {
  return scores
    .map((score, index) => {
      const command = typeof scores[index - 1] === 'number' ? 'L' : 'M';
      return score === null ? '' : `${command}${getDayX(index, chartWidth)} ${getScoreY(score)}`;
    })
    .join('');
}

export function TrendLine({
  trend,
  width,
}: {
  trend: (number | null)[];
  width: number;
}): ReactElement {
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
              cx={getDayX(index, width)}
              cy={getScoreY(score)}
              r={index === 0 ? 6 : 3.5}
              fill={index === 0 ? colors.accent : colors.surface}
              strokeWidth={2}
            />
          )
      )}
    </G>
  );
}
