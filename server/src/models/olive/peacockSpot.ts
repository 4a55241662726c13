import { MAX_SCORE } from '@rugiada/contract';

import { getMonth, type LocalDate } from '../../calendar';
import type { RiskReason } from '../../locales/messageKeys';
import {
  createMaximumFactor,
  createMinimumFactor,
  MAX_LOW_SCORE,
  MIN_MEDIUM_SCORE,
  PROTECTION_LOOKAHEAD_DAYS,
  type RiskModel,
} from '../riskModel';
import type { Timeline } from '../weather/timeline';
import { isWetnessKnown, createPeakEventLookup, type WetnessEvent } from '../weather/wetness';

/** Limits of the infection model of Viruega et al. 2011. Published. */
const MIN_TEMPERATURE_C = 0;
const MAX_TEMPERATURE_C = 27;
const MIN_WET_HOURS = 11.9;

/** Rain splash disperses the conidia, so dew alone starts no event. */
const MIN_DISPERSAL_RAIN_MM = 1;

/** The mapping to a score and the seasonal weights are assumed. */
const POINTS_PER_SEVERITY = 25;
const SUMMER_MONTHS = [7, 8];
const SUMMER_WEIGHT = 0.3;
const WINTER_MONTHS = [12, 1, 2];
const WINTER_WEIGHT = 0.6;

/** Returns the disease severity of Viruega et al. 2011, which is 0 without an infection. */
function calculateInfectionSeverity(event: WetnessEvent | undefined): number {
  if (!event || event.wetHourCount <= MIN_WET_HOURS) return 0;
  const { wetHourCount, meanTemperatureC } = event;
  if (meanTemperatureC <= MIN_TEMPERATURE_C || meanTemperatureC >= MAX_TEMPERATURE_C) return 0;
  return (
    0.002263 *
    meanTemperatureC ** 1.2018 *
    (MAX_TEMPERATURE_C - meanTemperatureC) ** 0.8944 *
    (wetHourCount - MIN_WET_HOURS) ** 0.4714
  );
}

function scoreEvent(event: WetnessEvent): number {
  const infectionSeverity = calculateInfectionSeverity(event);
  return infectionSeverity > 0
    ? Math.min(MAX_SCORE, MIN_MEDIUM_SCORE + POINTS_PER_SEVERITY * infectionSeverity)
    : MAX_LOW_SCORE * Math.min(1, event.wetHourCount / MIN_WET_HOURS);
}

/** Peacock spot (Venturia oleaginea). */
export function createPeacockSpotModel(timeline: Timeline): RiskModel {
  const getEvent = createPeakEventLookup(
    timeline,
    hour => (hour.precipitationMm ?? 0) >= MIN_DISPERSAL_RAIN_MM,
    scoreEvent
  );
  return {
    lookaheadDayCount: PROTECTION_LOOKAHEAD_DAYS,
    isInfectionDay: day => calculateInfectionSeverity(getEvent(day)) > 0,
    assessDay: day => {
      const event = getEvent(day);
      const { weight, reasons } = getSeasonalActivity(day.date);
      return {
        score: event ? scoreEvent(event) * weight : 0,
        upperBoundScore: isWetnessKnown(timeline, day) ? undefined : MAX_SCORE * weight,
        reasons:
          calculateInfectionSeverity(event) > 0
            ? ['peacockInfection', ...reasons]
            : [getNoInfectionReason(event)],
        factors: [
          createMinimumFactor(
            'wetHoursAfterRain',
            event?.wetHourCount ?? 0,
            Math.ceil(MIN_WET_HOURS)
          ),
          createMinimumFactor('wetTemperature', event?.meanTemperatureC, MIN_TEMPERATURE_C),
          createMaximumFactor('heatLimit', event?.meanTemperatureC, MAX_TEMPERATURE_C),
        ],
        eventStartMs: event?.startMs,
      };
    },
  };
}

function getSeasonalActivity(date: LocalDate): { weight: number; reasons: RiskReason[] } {
  const month = getMonth(date);
  if (SUMMER_MONTHS.includes(month)) return { weight: SUMMER_WEIGHT, reasons: ['peacockSummer'] };
  if (WINTER_MONTHS.includes(month)) return { weight: WINTER_WEIGHT, reasons: ['peacockWinter'] };
  return { weight: 1, reasons: [] };
}

function getNoInfectionReason(event: WetnessEvent | undefined): RiskReason {
  if (!event) return 'peacockNoRain';
  return event.wetHourCount <= MIN_WET_HOURS ? 'shortWetness' : 'peacockTemperature';
}
