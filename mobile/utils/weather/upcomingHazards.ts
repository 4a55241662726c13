import {
  type Bulletin,
  HAZARD_TYPES,
  type HazardDay,
  type HazardType,
  MIN_ACTION_LEVEL,
} from '@rugiada/contract';
import { intersection, orderBy, sortBy, uniqBy } from 'es-toolkit';

import { hasHazardEnded } from '../bulletin/expiry';
import { formatIsoDate, listDates } from '../dates';

/** Tonight's frost carries tomorrow's date, so the current day alone would omit it. */
const UPCOMING_DAY_COUNT = 3;

function listUpcomingDates(currentTime: Date): string[] {
  return listDates(formatIsoDate(currentTime), UPCOMING_DAY_COUNT);
}

/** Returns every hazard above low that has not ended. */
function listActiveHazards(bulletin: Bulletin, currentTime: Date): HazardDay[] {
  const dates = listUpcomingDates(currentTime);
  return bulletin.hazards.filter(
    hazard =>
      hazard.level > 0 && dates.includes(hazard.date) && !hasHazardEnded(hazard, currentTime)
  );
}

/**
 * Returns the active hazards by severity. A type appears on its worst day and on the first day
 * that needs action, so that a later day cannot hide it. Frost appears on every such night.
 */
export function listUpcomingHazards(bulletin: Bulletin, currentTime: Date): HazardDay[] {
  const hazards = orderBy(
    listActiveHazards(bulletin, currentTime),
    ['level', 'date'],
    ['desc', 'asc']
  );
  const urgentHazards = hazards.filter(({ level }) => level >= MIN_ACTION_LEVEL);
  const listedHazards = [
    ...uniqBy(hazards, ({ type }) => type),
    ...uniqBy(sortBy(urgentHazards, ['date']), ({ type }) => type),
    ...urgentHazards.filter(({ type }) => type === 'frost'),
  ];
  return intersection(hazards, listedHazards);
}

/** Returns the hazard types that have no forecast on one of the upcoming days. */
export function listUnknownHazardTypes(bulletin: Bulletin, currentTime: Date): HazardType[] {
  const dates = listUpcomingDates(currentTime);
  return HAZARD_TYPES.filter(
    type =>
      !dates.every(date =>
        bulletin.hazards.some(hazard => hazard.type === type && hazard.date === date)
      )
  );
}
