import { FORECAST_DAY_COUNT, MAX_SCORE } from '@rugiada/contract';

export const CHART_HEIGHT = 188;
export const PLOT = { left: 32, top: 22, height: 136 };

/** Keeps the first and last markers inside the plot. */
const POINT_MARGIN = 8;

export function getScoreY(score: number): number {
  return PLOT.top + PLOT.height * (1 - score / MAX_SCORE);
}

export function getDayX(dayIndex: number, chartWidth: number): number {
  const lineWidth = chartWidth - PLOT.left - 2 * POINT_MARGIN;
  return PLOT.left + POINT_MARGIN + (lineWidth * dayIndex) / (FORECAST_DAY_COUNT - 1);
}
