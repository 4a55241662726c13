import { z } from 'zod';

import { cropSchema, oliveCultivarSchema, phenologySchema, varietySchema } from './crops';
import { forecastDaySchema, treatmentWindowSchema } from './forecast';
import { gardenItemSchema } from './garden';
import { hazardDaySchema } from './hazards';
import { levelSchema } from './levels';
import { languageSchema } from './query';
import { riskSchema } from './risks';

const seasonalAdviceSchema = z.object({
  crop: cropSchema,
  varieties: z.array(varietySchema).describe('The varieties that it applies to. Empty for garden.'),
  title: z.string(),
  body: z.string(),
});

const cultivarWarningSchema = z.object({
  variety: oliveCultivarSchema,
  level: levelSchema,
  title: z.string(),
  body: z.string(),
});

export const bulletinSchema = z.object({
  id: z.string().describe('cellId and validDate.'),
  cellId: z.string(),
  validDate: z.iso.date().describe('Calendar date in Europe/Rome.'),
  issuedAt: z.iso.datetime().describe('When the forecast was last fetched for the cell.'),
  language: languageSchema,
  isInDistrict: z.boolean(),
  elevationM: z.number().nullable(),
  hazards: z.array(hazardDaySchema).describe('A hazard has no entry on a day without inputs.'),
  risks: z.array(riskSchema).describe('A risk that cannot be scored on validDate has no entry.'),
  gardenAdvice: z.array(gardenItemSchema),
  forecast: z.array(forecastDaySchema).describe('14 days from validDate, less days without data.'),
  weatherHistory: z
    .array(forecastDaySchema)
    .describe('The 21 days before validDate, oldest first, less days without data.'),
  phenology: z.array(phenologySchema),
  treatmentWindows: z.array(treatmentWindowSchema),
  seasonalAdvice: z.array(seasonalAdviceSchema),
  cultivarWarnings: z.array(cultivarWarningSchema),
});

export type SeasonalAdvice = z.infer<typeof seasonalAdviceSchema>;
export type CultivarWarning = z.infer<typeof cultivarWarningSchema>;
export type Bulletin = z.infer<typeof bulletinSchema>;
