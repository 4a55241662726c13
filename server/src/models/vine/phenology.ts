import type { GrapeVariety } from '@rugiada/contract';

import { addCalendarDays, type LocalDate } from '../../calendar';
import { type DegreeDaySum, findThresholdDate, type ThermalDay } from '../degreeDays';
import { createOutOfSeasonAssessment, type RiskAssessment } from '../riskModel';
import { createSeason, getPhase, type Phase, type Season } from '../season';
import { interpolateSeasonalCurve, type SeasonalCurve } from '../seasonalCurve';

/** From 1 February, for budbreak and leaves. */
const SPRING_SUM: DegreeDaySum = { variable: 'degreeDaysBase10', startDayOfYear: 32 };
/** The sum of the Grapevine Flowering Veraison model (Parker 2013), for the later stages. */
const SUMMER_SUM: DegreeDaySum = { variable: 'degreeDaysBase0', startDayOfYear: 60 };

/** Assumed. */
const SPRING_STAGE_DEGREE_DAYS = {
  aglianico: { budbreak: 70, leaves: 110 },
  falanghina: { budbreak: 65, leaves: 105 },
  merlot: { budbreak: 75, leaves: 115 },
  syrah: { budbreak: 75, leaves: 115 },
};

/** Flowering of Merlot and Syrah is published (Parker 2013). The other values are assumed. */
const SUMMER_STAGE_DEGREE_DAYS = {
  aglianico: { flowering: 1350, fruitSet: 1505, veraison: 3150, ripening: 3700 },
  falanghina: { flowering: 1269, fruitSet: 1425, veraison: 2950, ripening: 3500 },
  merlot: { flowering: 1269, fruitSet: 1425, veraison: 2835, ripening: 3385 },
  syrah: { flowering: 1279, fruitSet: 1435, veraison: 2800, ripening: 3350 },
};

const RIPENING_DAY_COUNTS = { aglianico: 50, falanghina: 30, merlot: 30, syrah: 30 };
const DORMANCY_MONTH_DAY = '11-25';

/** Assumed. */
const SHOOT_LENGTH_CM: SeasonalCurve = [
  { phase: 'budbreak', value: 0 },
  { phase: 'leaves', value: 10 },
  { phase: 'flowering', value: 60 },
  { phase: 'fruit_set', value: 100 },
];

export function predictVineSeason(
  variety: GrapeVariety,
  year: number,
  thermalYear: readonly ThermalDay[]
): Season {
  const { budbreak, leaves } = SPRING_STAGE_DEGREE_DAYS[variety];
  const { flowering, fruitSet, veraison, ripening } = SUMMER_STAGE_DEGREE_DAYS[variety];
  const ripeningDate = findThresholdDate(thermalYear, SUMMER_SUM, ripening);
  return createSeason(
    [
      ['budbreak', findThresholdDate(thermalYear, SPRING_SUM, budbreak)],
      ['leaves', findThresholdDate(thermalYear, SPRING_SUM, leaves)],
      ['flowering', findThresholdDate(thermalYear, SUMMER_SUM, flowering)],
      ['fruit_set', findThresholdDate(thermalYear, SUMMER_SUM, fruitSet)],
      ['veraison', findThresholdDate(thermalYear, SUMMER_SUM, veraison)],
      ['ripening', ripeningDate],
      [
        'post_harvest',
        ripeningDate && addCalendarDays(ripeningDate, RIPENING_DAY_COUNTS[variety] + 1),
      ],
    ],
    `${year}-${DORMANCY_MONTH_DAY}`
  );
}

export function estimateShootLengthCm(season: Season, date: LocalDate): number {
  if (getPhase(season, date) === 'dormant') return 0;
  return interpolateSeasonalCurve(SHOOT_LENGTH_CM, season, date);
}

/** Vine risks are in season from budbreak to the end of harvest. */
export function isVineInSeason(phase: Phase): boolean {
  return phase !== 'dormant' && phase !== 'post_harvest';
}

/** True from the leaves stage, at which shoots are 10 cm long, to the end of harvest. */
export function hasSusceptibleCanopy(season: Season, date: LocalDate): boolean {
  const phase = getPhase(season, date);
  return isVineInSeason(phase) && phase !== 'budbreak';
}

export function assessVineOutOfSeason(phase: Phase): RiskAssessment {
  return createOutOfSeasonAssessment(phase === 'dormant' ? 'vineDormant' : 'vineHarvested');
}
