import {
  type Alert,
  type Bulletin,
  type ForecastDay,
  GARDEN_FROST_THRESHOLD_C,
  isTenderCropSeason,
  MIN_ACTION_LEVEL,
} from '@rugiada/contract';
import { sortBy, unionBy } from 'es-toolkit';

import { addCalendarDays, formatIsoDate } from '@/utils/dates';

import type { CropSelection } from '../profile.service';

/** A forecast for a later night is too uncertain to notify without another check. */
const MAX_FROST_LEAD_DAYS = 5;

/** `date` is the day on which the night ends. */
interface FrostNight extends Pick<Alert, 'level' | 'date' | 'crop'> {
  type: 'frost' | 'garden_frost';
}

function listHazardNights({ hazards }: Bulletin): FrostNight[] {
  return hazards
    .filter(({ type, level }) => type === 'frost' && level >= MIN_ACTION_LEVEL)
    .map(({ level, date }) => ({ type: 'frost', level, date, crop: null }));
}

/** The trend of `garden_frost` cannot identify a night, because each of its scores covers three. */
function isTenderCropFrost({ date, nightMinimumC, tMin }: ForecastDay): boolean {
  const minTemperatureC = nightMinimumC ?? tMin;
  return (
    isTenderCropSeason(date) &&
    minTemperatureC !== null &&
    minTemperatureC <= GARDEN_FROST_THRESHOLD_C
  );
}

/** A night with a higher garden level, or a high one in winter, is also a frost hazard. */
function listGardenNights({ forecast }: Bulletin): FrostNight[] {
  return forecast
    .filter(isTenderCropFrost)
    .map(({ date }) => ({ type: 'garden_frost', level: MIN_ACTION_LEVEL, date, crop: 'garden' }));
}

/** Returns the nights that need action, in date order. The hazard takes precedence on a date. */
export function listFrostNights(bulletin: Bulletin, { crops }: CropSelection): FrostNight[] {
  const lastDate = addCalendarDays(formatIsoDate(new Date(bulletin.issuedAt)), MAX_FROST_LEAD_DAYS);
  const gardenNights = crops.includes('garden') ? listGardenNights(bulletin) : [];
  const nights = unionBy(listHazardNights(bulletin), gardenNights, ({ date }) => date);
  return sortBy(nights, ['date']).filter(({ date }) => date <= lastDate);
}
