import { calculateDistanceKm, DISTRICT_CELLS, getCellCenter } from '@rugiada/contract';

import type { StationSite } from './stationRepository';

export const MAX_DISTANCE_KM = 5;
export const MAX_ELEVATION_DIFFERENCE_M = 150;

export interface Cell {
  id: string;
  elevationM: number | null;
}

export function calculateCellDistanceKm(site: StationSite, cell: Cell): number {
  return calculateDistanceKm(site, getCellCenter(cell.id));
}

export function isCellServed(site: StationSite, cell: Cell): boolean {
  return (
    cell.elevationM !== null &&
    Math.abs(site.elevationM - cell.elevationM) <= MAX_ELEVATION_DIFFERENCE_M &&
    calculateCellDistanceKm(site, cell) <= MAX_DISTANCE_KM
  );
}

export function listServedCellIds(site: StationSite): string[] {
  return DISTRICT_CELLS.filter(cell => isCellServed(site, cell)).map(cell => cell.id);
}
