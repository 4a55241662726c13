import { findNearestMunicipality, type Position, roundPosition } from '@rugiada/contract';
import { withTimeout } from 'es-toolkit';

import type { LocationAdapter } from '@/device/location';

import type { FarmLocation } from './profile.service';

const POSITION_TIMEOUT_MS = 20_000;

/** `unavailable` is a timeout, or location services that are turned off. */
export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

/** Asks for permission and returns the position rounded to about 1 km. Never rejects. */
export async function requestRoundedPosition(location: LocationAdapter): Promise<PositionResult> {
  try {
    if (!(await location.requestPermission())) {
      return { status: 'denied' };
    }
    const position = await withTimeout(() => location.getPosition(), POSITION_TIMEOUT_MS);
    return { status: 'found', position: roundPosition(position) };
  } catch {
    return { status: 'unavailable' };
  }
}

/** Names a position after the nearest town or, far from the district, after its coordinates. */
export function createFarmLocation(position: Position): FarmLocation {
  const { lat, lon } = roundPosition(position);
  const placeName =
    findNearestMunicipality(position)?.name ?? `${lat.toFixed(2)}°, ${lon.toFixed(2)}°`;
  return { lat, lon, placeName };
}
