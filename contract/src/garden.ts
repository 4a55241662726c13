import { z } from 'zod';

/** Frost protection is advised at or below this minimum temperature. */
export const GARDEN_FROST_THRESHOLD_C = 2;

/** Outside this assumed period a garden has only hardy crops. `date` is YYYY-MM-DD. */
export function isTenderCropSeason(date: string): boolean {
  const monthDay = date.slice('YYYY-'.length);
  return monthDay >= '03-15' && monthDay <= '11-15';
}

export const GARDEN_CROP_IDS = [
  'tomato',
  'sweet_pepper',
  'chilli',
  'aubergine',
  'courgette',
  'pumpkin',
  'cucumber',
  'melon',
  'watermelon',
  'basil',
  'sweet_corn',
  'potato',
  'green_bean',
  'shelling_bean',
  'broad_bean',
  'pea',
  'chickpea',
  'lentil',
  'onion',
  'montoro_onion',
  'garlic',
  'leek',
  'cabbage',
  'savoy_cabbage',
  'cauliflower',
  'broccoli',
  'paternopoli_broccoli',
  'broccoli_rabe',
  'kale',
  'turnip',
  'radish',
  'rocket',
  'lettuce',
  'endive',
  'chicory',
  'spinach',
  'chard',
  'beetroot',
  'carrot',
  'fennel',
  'celery',
  'parsley',
  'artichoke',
  'cardoon',
  'asparagus',
] as const;

export const gardenItemSchema = z.object({
  cropId: z.enum(GARDEN_CROP_IDS),
  cropName: z.string(),
  landrace: z.string().nullable(),
  frostClass: z.enum(['hardy', 'half_hardy', 'tender', 'very_tender']),
  action: z.enum(['sow', 'transplant', 'protect']),
  sowingMethod: z
    .enum(['seedbed', 'open_ground'])
    .nullable()
    .describe('Null unless action is sow.'),
  safeFrom: z.iso
    .date()
    .nullable()
    .describe(
      'First frost-safe date for open-ground sowing or transplanting in the current month. ' +
        'Null when no safe date is known, and for every other item.'
    ),
  month: z.int().min(1).max(12),
});

export type GardenItem = z.infer<typeof gardenItemSchema>;
export type GardenCropId = GardenItem['cropId'];
export type FrostClass = GardenItem['frostClass'];
