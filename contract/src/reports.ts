import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import {
  type Crop,
  cropSchema,
  GRAPE_VARIETIES,
  OLIVE_CULTIVARS,
  type Variety,
  varietySchema,
} from './crops';
import {
  createQueryNumberSchema,
  createRangeSchema,
  latitudeSchema,
  longitudeSchema,
  positionQuerySchema,
} from './query';
import { type PestCode, pestCodeSchema } from './risks';

export const REPORT_CATEGORIES = [
  'disease_symptom',
  'pest',
  'hail_damage',
  'frost_damage',
  'other',
] as const;
export const REPORT_SEVERITIES = [1, 2, 3] as const;
export const MAX_NOTE_LENGTH = 280;
export const MAX_REPORTS_PER_DAY = 10;
export const MAX_PHOTO_EDGE_PX = 1280;
export const NEARBY_RADIUS_KM = 15;
export const NEARBY_DAY_COUNT = 14;

export const VARIETIES_BY_CROP: Record<Crop, readonly Variety[]> = {
  vine: GRAPE_VARIETIES,
  olive: OLIVE_CULTIVARS,
  garden: [],
};

const PEST_CODES_BY_CROP_AND_CATEGORY: Record<Crop, Partial<Record<ReportCategory, PestCode[]>>> = {
  vine: { disease_symptom: ['downy_mildew', 'powdery_mildew', 'botrytis'], pest: ['berry_moth'] },
  olive: { disease_symptom: ['peacock_spot', 'olive_knot'], pest: ['olive_fly'] },
  garden: {},
};

/** Returns the values of `suspectedRiskCode` that fit a report's crop and category. */
export function listSuspectedRiskCodes(crop: Crop, category: ReportCategory): PestCode[] {
  return PEST_CODES_BY_CROP_AND_CATEGORY[crop][category] ?? [];
}

/** Counts grapheme clusters, so that an emoji or an accented letter is one character. */
export function getNoteLength(note: string): number {
  return countGraphemes(note);
}

const reportCategorySchema = z.enum(REPORT_CATEGORIES);
const reportSeveritySchema = z.literal(REPORT_SEVERITIES);

/** The fields that a grower fills in. */
export const reportContentSchema = z.object({
  category: reportCategorySchema,
  crop: cropSchema,
  variety: varietySchema.nullable().default(null),
  suspectedRiskCode: pestCodeSchema.nullable().default(null),
  severity: reportSeveritySchema,
  note: z
    .string()
    .refine(note => getNoteLength(note) <= MAX_NOTE_LENGTH, {
      error: `must have at most ${MAX_NOTE_LENGTH} characters`,
    })
    .refine(note => !note.includes('\0'), { error: 'must not contain a NUL character' })
    .default(''),
});

function isVarietyValid({ crop, variety }: ReportContent): boolean {
  return variety === null || VARIETIES_BY_CROP[crop].includes(variety);
}

function isSuspectedRiskCodeValid({ category, crop, suspectedRiskCode }: ReportContent): boolean {
  return (
    suspectedRiskCode === null || listSuspectedRiskCodes(crop, category).includes(suspectedRiskCode)
  );
}

/** The body of `POST /reports`. */
export const reportSubmissionSchema = reportContentSchema
  .extend({
    installId: z.guid().describe('Random per installation. Used only for the daily limit.'),
    localId: z.guid().describe('Idempotency key.'),
    latRounded: latitudeSchema,
    lonRounded: longitudeSchema,
    observedAt: z.iso.datetime({ offset: true }),
  })
  .refine(isVarietyValid, { path: ['variety'], error: 'must be a variety of crop' })
  .refine(isSuspectedRiskCodeValid, {
    path: ['suspectedRiskCode'],
    error: 'must match crop and category',
  });

export const reportReceiptSchema = z.object({
  serverId: z.guid().describe('A secret that authorizes deletion of the report.'),
});

export const nearbyQuerySchema = positionQuerySchema.extend({
  radiusKm: createQueryNumberSchema(createRangeSchema(1, 50)).default(NEARBY_RADIUS_KM),
  days: createQueryNumberSchema(createRangeSchema(1, 30)).default(NEARBY_DAY_COUNT),
});

export const nearbyReportSchema = z.object({
  serverId: z.string().describe('A public id, which DELETE does not accept.'),
  category: reportCategorySchema,
  crop: cropSchema,
  suspectedRiskCode: pestCodeSchema.nullable(),
  severity: reportSeveritySchema,
  distanceKm: z.number(),
  observedAt: z.iso.datetime(),
});

export type ReportCategory = z.infer<typeof reportCategorySchema>;
export type ReportSeverity = z.infer<typeof reportSeveritySchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;
export type NearbyReport = z.infer<typeof nearbyReportSchema>;
