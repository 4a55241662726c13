import { minBy } from 'es-toolkit';

import districtCells from './data/districtCells.json';
import municipalities from './data/municipalities.json';
import { calculateDistanceKm, getCellId, type Position } from './geography';

export interface Municipality extends Position {
  name: string;
  /** BN or AV. */
  province: string;
  elevationM: number;
}

export interface DistrictCell {
  id: string;
  /** Median elevation of the cell's land below 800 m. */
  elevationM: number;
  annualRainMm: number;
  /** MM-DD. 90th percentile of the last 2 °C night at the nearest station, at least 04-26. */
  lastFrostMonthDay: string;
}

/** Town centres in alphabetical order, from ISTAT (CC BY 4.0) and OpenStreetMap (ODbL). */
export const MUNICIPALITIES: readonly Municipality[] = municipalities;

/** Computed from NASA SRTM and the 2000-2020 records of Regione Campania's stations. */
export const DISTRICT_CELLS: readonly DistrictCell[] = districtCells;

const DISTRICT_CELLS_BY_ID = new Map(DISTRICT_CELLS.map(cell => [cell.id, cell]));

/** A town farther away than this no longer describes a position. */
const MAX_MUNICIPALITY_DISTANCE_KM = 15;

export function findDistrictCell(cellId: string): DistrictCell | undefined {
  return DISTRICT_CELLS_BY_ID.get(cellId);
}

export function isInDistrict(position: Position): boolean {
  return DISTRICT_CELLS_BY_ID.has(getCellId(position));
}

export function findNearestMunicipality(position: Position): Municipality | undefined {
  const getDistanceKm = (municipality: Municipality): number =>
    calculateDistanceKm(position, municipality);
  const nearest = minBy(MUNICIPALITIES, getDistanceKm);
  return nearest && getDistanceKm(nearest) <= MAX_MUNICIPALITY_DISTANCE_KM ? nearest : undefined;
}
