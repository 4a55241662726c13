import { z } from 'zod';

export const CROPS = ['vine', 'olive', 'garden'] as const;
export const GRAPE_VARIETIES = ['aglianico', 'falanghina', 'merlot', 'syrah'] as const;
export const OLIVE_CULTIVARS = ['ortice', 'racioppella', 'ortolana', 'ravece'] as const;

/** In seasonal order. */
export const GROWTH_STAGES = [
  'dormant',
  'budbreak',
  'leaves',
  'flowering',
  'fruit_set',
  'veraison',
  'ripening',
] as const;

export const cropSchema = z.enum(CROPS);
export const grapeVarietySchema = z.enum(GRAPE_VARIETIES);
export const oliveCultivarSchema = z.enum(OLIVE_CULTIVARS);
export const varietySchema = z.enum([...GRAPE_VARIETIES, ...OLIVE_CULTIVARS]);
const growthStageSchema = z.enum(GROWTH_STAGES);

export const phenologySchema = z.object({
  crop: cropSchema.exclude(['garden']),
  variety: varietySchema,
  stage: growthStageSchema,
  substage: z
    .enum(['pit_hardening', 'post_harvest'])
    .nullable()
    .describe('pit_hardening is part of fruit_set in olives; post_harvest is part of ripening.'),
  stageDate: z.iso.date().nullable().describe('First day of the substage, or else of the stage.'),
  nextStage: growthStageSchema,
  nextStageDate: z.iso.date().nullable(),
  daysToBudbreak: z.int().nonnegative().nullable().describe('Null unless stage is dormant.'),
});

export type Crop = z.infer<typeof cropSchema>;
export type GrapeVariety = z.infer<typeof grapeVarietySchema>;
export type OliveCultivar = z.infer<typeof oliveCultivarSchema>;
export type Variety = z.infer<typeof varietySchema>;
export type GrowthStage = z.infer<typeof growthStageSchema>;
export type Phenology = z.infer<typeof phenologySchema>;
