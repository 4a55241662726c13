import { createQueryNumberSchema, latitudeSchema, longitudeSchema } from '@rugiada/contract';
import { z } from 'zod';

const listSchema = z.string().transform(text => text.split(','));

function createNumberListSchema(numberSchema: z.ZodNumber): z.ZodType<number[], string> {
  return listSchema.pipe(z.array(createQueryNumberSchema(numberSchema)));
}

/** The query parameters that the server and the app send to Open-Meteo. */
export const openMeteoRequestSchema = z
  .object({
    latitude: createNumberListSchema(latitudeSchema),
    longitude: createNumberListSchema(longitudeSchema),
    elevation: createNumberListSchema(z.number()).optional(),
    models: z.enum(['italia_meteo_arpae_icon_2i', 'ecmwf_aifs025_single', 'ecmwf_ifs']).optional(),
    hourly: listSchema.optional(),
    daily: listSchema.optional(),
    past_days: z.coerce.number().int().min(0).max(92).default(0),
    forecast_days: z.coerce.number().int().min(0).max(16).default(7),
    start_date: z.iso.date().optional(),
    end_date: z.iso.date().optional(),
    timezone: z.enum(['GMT', 'auto', 'Europe/Rome']).default('GMT'),
    timeformat: z.enum(['iso8601', 'unixtime']).default('iso8601'),
  })
  .refine(
    ({ latitude, longitude, elevation = latitude }) =>
      longitude.length === latitude.length && elevation.length === latitude.length,
    { error: 'latitude, longitude and elevation must have the same number of elements' }
  );

export type OpenMeteoRequest = z.infer<typeof openMeteoRequestSchema>;
