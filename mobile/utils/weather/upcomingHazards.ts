import {
  type Bulletin,
  HAZARD_TYPES,
  type HazardDay,
  type HazardType,
  MIN_ACTION_LEVEL,
} from '@rugiada/contract';
import { orderBy, uniqBy } from 'es-toolkit';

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
 * Returns the active hazards by severity. A type appears once, on its worst day, except that
 * every frost night that needs action is listed, so that a worse one cannot hide tonight's.
 */
export function listUpcomingHazards(bulletin: Bulletin, currentTime: Date): HazardDay[] {
  const hazards = orderBy(
    listActiveHazards(bulletin, currentTime),
    ['level', 'date'],
    ['desc', 'asc']
  );
  const worstByType = uniqBy(hazards, ({ type }) => type);
  return hazards.filter(
    hazard =>
      worstByType.includes(hazard) || (hazard.type === 'frost' && hazard.level >= MIN_ACTION_LEVEL)
  );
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
