import {
  type Crop,
  cropSchema,
  grapeVarietySchema,
  latitudeSchema,
  longitudeSchema,
  oliveCultivarSchema,
  type Variety,
} from '@rugiada/contract';
import { z } from 'zod';

import type { StorageService, StoredValue } from './storage.service';

const farmProfileSchema = z.object({
  id: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  placeName: z.string(),
  /** In display order. */
  crops: z.array(cropSchema).min(1),
  grapeVarieties: z.array(grapeVarietySchema),
  oliveCultivars: z.array(oliveCultivarSchema),
  createdAt: z.iso.datetime(),
  deviceToken: z.string().nullable(),
});

export type FarmProfile = z.infer<typeof farmProfileSchema>;
export type FarmLocation = Pick<FarmProfile, 'lat' | 'lon' | 'placeName'>;
export type CropSelection = Pick<FarmProfile, 'crops' | 'grapeVarieties' | 'oliveCultivars'>;

/** Holds null until Setup is complete. */
export type ProfileStore = StoredValue<FarmProfile | null>;

export function createProfileStore(storage: StorageService): ProfileStore {
  return storage.defineValue({
    key: 'profile',
    schema: farmProfileSchema.nullable(),
    defaultValue: null,
  });
}

export function listSelectedVarieties(selection: CropSelection, crop: Crop): Variety[] {
  const varietiesByCrop = {
    vine: selection.grapeVarieties,
    olive: selection.oliveCultivars,
    garden: [],
  };
  return selection.crops.includes(crop) ? varietiesByCrop[crop] : [];
}
