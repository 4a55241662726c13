import { z } from 'zod';

import { cropSchema, varietySchema } from './crops';
import { HAZARD_TYPES } from './hazards';
import { levelSchema } from './levels';
import { riskCodeSchema } from './risks';

export const alertTypeSchema = z.enum([...HAZARD_TYPES, ...riskCodeSchema.options]);

export const alertSchema = z.object({
  type: alertTypeSchema,
  level: levelSchema,
  date: z.iso.date(),
  crop: cropSchema.nullable().describe('Null for a weather hazard, which concerns every crop.'),
  variety: varietySchema.nullable(),
  title: z.string(),
  body: z.string(),
});

export const alertsResponseSchema = z.object({
  issuedAt: z.iso.datetime(),
  alerts: z.array(alertSchema),
});

export type AlertType = z.infer<typeof alertTypeSchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;
