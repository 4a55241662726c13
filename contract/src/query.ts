import { z } from 'zod';

export const LANGUAGES = ['it', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export function createRangeSchema(min: number, max: number): z.ZodNumber {
  const error = `must be a number between ${min} and ${max}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
}

/** Parses a query parameter. `z.coerce.number()` is unsuitable: it reads `?lat=` as 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  const error = 'must be a decimal number';
  return z
    .string({ error })
    .regex(/^-?\d+(\.\d+)?$/, { error })
    .transform(Number)
    .pipe(numberSchema);
}

export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);

export const positionQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema).describe('Latitude in degrees, from -90 to 90.'),
  lon: createQueryNumberSchema(longitudeSchema).describe('Longitude in degrees, from -180 to 180.'),
});

/** The query of `GET /bulletin` and `GET /alerts`. */
export const bulletinQuerySchema = positionQuerySchema.extend({
  lang: languageSchema.default('it'),
});
