import type { Bulletin, HazardDay, TreatmentWindow } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';

import { createDistrictTime } from '../districtTime';

export function isBulletinStale(bulletin: Bulletin, currentTime: Date): boolean {
  return currentTime.getTime() - Date.parse(bulletin.issuedAt) > millisecondsInDay;
}

export function hasWindowEnded(window: TreatmentWindow, currentTime: Date): boolean {
  return createDistrictTime(window.date, window.endHour) <= currentTime;
}

export function hasHazardEnded(hazard: HazardDay, currentTime: Date): boolean {
  return hazard.endsAt !== null && new Date(hazard.endsAt) <= currentTime;
}
