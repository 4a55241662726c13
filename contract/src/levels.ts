import { z } from 'zod';

/** 0 is low, 1 medium, 2 high and 3 very high. */
export const levelSchema = z.literal([0, 1, 2, 3]);
export type Level = z.infer<typeof levelSchema>;

export const MAX_SCORE = 100;
export const MIN_SCORE_BY_LEVEL = [0, 25, 50, 75] as const;

/** The lowest level at which a grower has to act, and so the lowest that raises an alert. */
export const MIN_ACTION_LEVEL = 2;

export function getRiskLevel(score: number): Level {
  if (Number.isNaN(score)) {
    throw new RangeError('score must be a number, received NaN');
  }
  const roundedScore = Math.round(score);
  if (roundedScore >= MIN_SCORE_BY_LEVEL[3]) return 3;
  if (roundedScore >= MIN_SCORE_BY_LEVEL[2]) return 2;
  if (roundedScore >= MIN_SCORE_BY_LEVEL[1]) return 1;
  return 0;
}
