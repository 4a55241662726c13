import type { HazardDay, HazardType, Risk } from '@rugiada/contract';

import { countDaysBetween, formatIsoDate } from '../dates';

/** These last for weeks or need no action in the field. */
const PERSISTENT_HAZARD_TYPES: readonly HazardType[] = ['drought', 'wildfire', 'dust'];

/** From this hour a cover no longer helps against the frost of the night that is ending. */
const FROST_PROTECTION_END_HOUR = 5;

/** Today's summary shows the highest urgency, and within one urgency the highest level. */
const URGENCIES = {
  frostTonight: 5,
  hazardToday: 4,
  upcomingEvent: 3,
  ongoingRisk: 2,
  persistentHazard: 1,
  endingFrost: 0,
};

export function isSuddenHazard(type: HazardType): boolean {
  return !PERSISTENT_HAZARD_TYPES.includes(type);
}

export function getHazardUrgency({ type, date }: HazardDay, currentTime: Date): number {
  if (!isSuddenHazard(type)) return URGENCIES.persistentHazard;

  const dayOffset = countDaysBetween(formatIsoDate(currentTime), date);
  if (type !== 'frost') return dayOffset === 0 ? URGENCIES.hazardToday : URGENCIES.upcomingEvent;

  const isEnding = dayOffset === 0 && currentTime.getHours() >= FROST_PROTECTION_END_HOUR;
  if (isEnding) return URGENCIES.endingFrost;
  return dayOffset <= 1 ? URGENCIES.frostTonight : URGENCIES.upcomingEvent;
}

export function getRiskUrgency({ code, isCopperAdvised }: Risk): number {
  return isCopperAdvised || code === 'garden_frost'
    ? URGENCIES.upcomingEvent
    : URGENCIES.ongoingRisk;
}
