import { z } from 'zod';

import { levelSchema } from './levels';

export const HAZARD_TYPES = [
  'frost',
  'hail',
  'drought',
  'wildfire',
  'flood',
  'wind',
  'dust',
] as const;

export const hazardTypeSchema = z.enum(HAZARD_TYPES);

export const hazardDaySchema = z.object({
  date: z.iso.date().describe('For frost, the date on which the night ends.'),
  type: hazardTypeSchema,
  level: levelSchema,
  note: z.string().describe('The value behind level and why it matters.'),
  action: z.string().nullable().describe('One short instruction. Null below level 2.'),
  startsAt: z.iso.datetime().nullable().describe('Null at level 0 and for whole-day hazards.'),
  endsAt: z.iso.datetime().nullable(),
});

export type HazardType = z.infer<typeof hazardTypeSchema>;
export type HazardDay = z.infer<typeof hazardDaySchema>;
