import { sumAnnualDegreeDays, type ThermalYearLookup } from '../degreeDays';
import {
  createMinimumFactor,
  MAX_LOW_SCORE,
  MAX_MEDIUM_SCORE,
  type RiskAssessment,
  type RiskFactor,
  type RiskModel,
} from '../riskModel';
import { getPhase, type Phase, type SeasonLookup } from '../season';

import { assessVineOutOfSeason, isVineInSeason } from './phenology';

/** Base 10 degree days from 1 January. Assumed; commonly attributed to Touzeau. */
const FIRST_FLIGHT_DEGREE_DAYS = 125;
const SECOND_FLIGHT_DEGREE_DAYS = 500;
const THIRD_FLIGHT_DEGREE_DAYS = 950;
const FLIGHT_DURATION_DEGREE_DAYS = 130;

/** Assumed. */
const BETWEEN_FLIGHTS_SCORE = 30;
const FIRST_FLIGHT_SCORE = 40;
const SUMMER_FLIGHT_SCORE = 60;

/** Grape berry moth (Lobesia botrana). The model times the flights; only traps give their size. */
export function createBerryMothModel(
  getThermalYear: ThermalYearLookup,
  getSeason: SeasonLookup
): RiskModel {
  return {
    lookaheadDayCount: 0,
    assessDay: ({ date }) => {
      const phase = getPhase(getSeason(date), date);
      if (!isVineInSeason(phase)) return assessVineOutOfSeason(phase);
      const degreeDays = sumAnnualDegreeDays(getThermalYear, date);
      // Regione Campania's bulletins never advise treating the first generation.
      return degreeDays < SECOND_FLIGHT_DEGREE_DAYS
        ? { ...assessFirstGeneration(degreeDays), scoreCap: MAX_MEDIUM_SCORE }
        : assessSummerGenerations(degreeDays, phase);
    },
  };
}

function assessFirstGeneration(degreeDays: number): RiskAssessment {
  const factors = listFactors(degreeDays, FIRST_FLIGHT_DEGREE_DAYS);
  if (degreeDays < FIRST_FLIGHT_DEGREE_DAYS) {
    const score = (MAX_LOW_SCORE * degreeDays) / FIRST_FLIGHT_DEGREE_DAYS;
    return { score, reasons: ['mothBeforeFlights'], factors };
  }
  return degreeDays < FIRST_FLIGHT_DEGREE_DAYS + FLIGHT_DURATION_DEGREE_DAYS
    ? { score: FIRST_FLIGHT_SCORE, reasons: ['mothFirstFlight'], factors }
    : assessBetweenFlights(degreeDays, SECOND_FLIGHT_DEGREE_DAYS);
}

function assessSummerGenerations(degreeDays: number, phase: Phase): RiskAssessment {
  if (degreeDays < SECOND_FLIGHT_DEGREE_DAYS + FLIGHT_DURATION_DEGREE_DAYS) {
    const factors = listFactors(degreeDays, SECOND_FLIGHT_DEGREE_DAYS);
    return { score: SUMMER_FLIGHT_SCORE, reasons: ['mothSecondFlight'], factors };
  }
  if (degreeDays < THIRD_FLIGHT_DEGREE_DAYS) {
    return assessBetweenFlights(degreeDays, THIRD_FLIGHT_DEGREE_DAYS);
  }
  // The third flight is long: district traps still catch adults in late August.
  const isInFlight =
    degreeDays < THIRD_FLIGHT_DEGREE_DAYS + FLIGHT_DURATION_DEGREE_DAYS || phase === 'veraison';
  const factors = listFactors(degreeDays, THIRD_FLIGHT_DEGREE_DAYS);
  return isInFlight
    ? { score: SUMMER_FLIGHT_SCORE, reasons: ['mothThirdFlight'], factors }
    : { score: BETWEEN_FLIGHTS_SCORE, reasons: ['mothAfterPeak'], factors };
}

function assessBetweenFlights(degreeDays: number, nextFlightDegreeDays: number): RiskAssessment {
  const factors = listFactors(degreeDays, nextFlightDegreeDays);
  return { score: BETWEEN_FLIGHTS_SCORE, reasons: ['mothBetweenFlights'], factors };
}

function listFactors(degreeDays: number, flightDegreeDays: number): RiskFactor[] {
  return [createMinimumFactor('degreeDays', degreeDays, flightDegreeDays)];
}
