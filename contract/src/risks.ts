import { z } from 'zod';

import { type Crop, cropSchema, varietySchema } from './crops';
import { FORECAST_DAY_COUNT } from './forecast';
import { levelSchema, MAX_SCORE } from './levels';

export const VINE_RISK_CODES = [
  'downy_mildew',
  'powdery_mildew',
  'botrytis',
  'berry_moth',
] as const;
export const OLIVE_RISK_CODES = ['olive_fly', 'peacock_spot', 'olive_knot'] as const;

/** Pests in the plant-protection sense: pathogens as well as insects. */
export const PEST_CODES = [...VINE_RISK_CODES, ...OLIVE_RISK_CODES] as const;

export const pestCodeSchema = z.enum(PEST_CODES);
export const riskCodeSchema = z.enum([...PEST_CODES, 'garden_frost']);

export const RISK_CODES_BY_CROP: Record<Crop, readonly RiskCode[]> = {
  vine: VINE_RISK_CODES,
  olive: OLIVE_RISK_CODES,
  garden: ['garden_frost'],
};

const scoreSchema = z.number().min(0).max(MAX_SCORE);

const factorSchema = z.object({
  name: z.string(),
  value: z.number(),
  unit: z.string(),
  threshold: z.number(),
  comparison: z.enum(['at_least', 'at_most']),
  met: z.boolean().describe('True when the condition favours the risk.'),
});

export const riskSchema = z.object({
  code: riskCodeSchema,
  crop: cropSchema,
  variety: varietySchema.nullable(),
  level: levelSchema,
  score: scoreSchema,
  isInSeason: z.boolean(),
  peakDate: z.iso.date().describe('The day that sets score: validDate or one of the next two.'),
  factors: z.array(factorSchema).min(1).describe('The inputs of peakDate.'),
  explanation: z.string(),
  action: z.string(),
  shortAction: z.string().describe('One line for a list row.'),
  headline: z
    .string()
    .nullable()
    .describe('An instruction that names the crop. Null below level 2.'),
  isCopperAdvised: z.boolean().describe('True when action calls for a copper treatment.'),
  eventStartsAt: z.iso
    .datetime()
    .nullable()
    .describe('Start of the rain or wet period that action refers to. Null below level 2.'),
  trend: z
    .array(scoreSchema.nullable())
    .length(FORECAST_DAY_COUNT)
    .describe('Daily scores from validDate. Null where weather is missing.'),
  lastInfectionDate: z.iso.date().nullable().describe('The latest infection before validDate.'),
  nextInfectionDate: z.iso.date().nullable().describe('The first infection from validDate on.'),
  susceptibility: z.object({ factor: z.number().min(0.8).max(1.3), note: z.string() }).nullable(),
  reportAdjustment: z.object({ reportCount: z.int(), scoreIncrease: z.number() }).nullable(),
});

export type OliveRiskCode = (typeof OLIVE_RISK_CODES)[number];
export type PestCode = z.infer<typeof pestCodeSchema>;
export type RiskCode = z.infer<typeof riskCodeSchema>;
export type Factor = z.infer<typeof factorSchema>;
export type Risk = z.infer<typeof riskSchema>;
