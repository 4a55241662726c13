import type { Bulletin, Variety } from '@rugiada/contract';

import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { listSelectedVarieties } from '@/services/profile.service';
import { isBulletinStale } from '@/utils/bulletin/expiry';
import { listPhenology } from '@/utils/bulletin/phenology';
import { getHighestRiskEntry } from '@/utils/bulletin/risks';
import {
  type CopperAdvice,
  findUncuredInfectionDate,
  getCopperAdvice,
  isCopperSeason,
} from '@/utils/copper/advice';
import { calculateCopperProtection, type CopperProtection } from '@/utils/copper/protection';
import { formatIsoDate } from '@/utils/dates';

import { useStoredValue } from './useStoredValue';

interface CopperState {
  /** Newest first. */
  treatmentDates: string[];
  protection: CopperProtection;
  isInSeason: boolean;
  advice: CopperAdvice | undefined;
  uncuredInfectionDate: string | undefined;
}

/** Evaluates the last treatment for one `variety`, or by default for the whole vineyard. */
export function useCopperProtection(bulletin: Bulletin, variety?: Variety | null): CopperState {
  const profile = useProfile();
  const treatmentDates = useStoredValue(useServices().treatments.dates);
  const currentTime = useCurrentTime();
  const currentDate = formatIsoDate(currentTime);

  const varieties = variety ? [variety] : listSelectedVarieties(profile, 'vine');
  const phenology = listPhenology(bulletin, varieties);
  const treatmentDate = treatmentDates.find(date => date <= currentDate);
  const protection = calculateCopperProtection({ treatmentDate, currentDate, bulletin, phenology });
  const downyMildew = getHighestRiskEntry(bulletin, 'downy_mildew', varieties).risk;
  const advice =
    downyMildew &&
    getCopperAdvice({
      protection,
      downyMildew,
      phenology,
      windows: bulletin.treatmentWindows,
      isForecastStale: isBulletinStale(bulletin, currentTime),
      currentTime,
    });

  return {
    treatmentDates,
    protection,
    isInSeason: isCopperSeason(phenology),
    advice,
    uncuredInfectionDate:
      downyMildew && findUncuredInfectionDate(protection, downyMildew, currentDate),
  };
}
