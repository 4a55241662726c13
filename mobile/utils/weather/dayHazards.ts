import { HAZARD_TYPES, type HazardDay, type HazardType, type Level } from '@rugiada/contract';
import { orderBy } from 'es-toolkit';

/** A hazard on one day. Without a forecast, `level` is null and `hazard` is undefined. */
export interface HazardEntry {
  type: HazardType;
  level: Level | null;
  hazard: HazardDay | undefined;
}

/** Missing data ranks between low and medium. */
const MISSING_DATA_RANK = 0.5;

/** Returns one entry per hazard type, in the order of HAZARD_TYPES. */
export function listDayHazards(hazards: HazardDay[], date: string): HazardEntry[] {
  return HAZARD_TYPES.map(type => {
    const hazard = hazards.find(entry => entry.type === type && entry.date === date);
    return { type, level: hazard?.level ?? null, hazard };
  });
}

export function sortHazardsBySeverity(entries: HazardEntry[]): HazardEntry[] {
  return orderBy(entries, [({ level }) => level ?? MISSING_DATA_RANK], ['desc']);
}
