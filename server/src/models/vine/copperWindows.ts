import type { Position, TreatmentWindow } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { round } from 'es-toolkit';

import { getDayOfYear, getLocalTimeMs, type LocalDate } from '../../calendar';
import type { WeatherHour } from '../../weather/weatherHour';
import {
  findMaxKnownValue,
  getNumericRainMm,
  hasAllValues,
  sumKnownRainMm,
} from '../weather/hourlySeries';
import { isSunAboveHorizon } from '../weather/solar';
import {
  listTrailingHours,
  sliceHours,
  type TimeInterval,
  type Timeline,
} from '../weather/timeline';
import { isWetHour } from '../weather/wetness';

const WINDOW_DAY_COUNT = 7;
const BLOCK_START_HOURS = [6, 9, 12, 15, 18];
const BLOCK_HOUR_COUNT = 3;

const PRECEDING_HOUR_COUNT = 2;
const FOLLOWING_HOUR_COUNT = 6;
const MIN_WETTING_RAIN_MM = 0.1;
const MIN_WASH_OFF_RAIN_MM = 1;
const MIN_MARGINAL_GUST_KMH = 15;
const MAX_MARGINAL_GUST_KMH = 20;

const MAX_SPRAY_TEMPERATURE_C = 30;
const MIN_SPRAY_TEMPERATURE_C = 5;

const VERDICTS_BY_REASON = {
  dryAndCalm: { verdict: 'good', limitingFactor: null },
  moderateGusts: { verdict: 'marginal', limitingFactor: 'wind' },
  strongGusts: { verdict: 'no', limitingFactor: 'wind' },
  rainDuring: { verdict: 'no', limitingFactor: 'rain' },
  rainBefore: { verdict: 'no', limitingFactor: 'rain' },
  rainAfter: { verdict: 'no', limitingFactor: 'rain' },
  missingData: { verdict: 'no', limitingFactor: 'missing_data' },
} as const;

type VerdictReason = keyof typeof VERDICTS_BY_REASON;
type SprayWarning = 'heat' | 'cold' | 'darkness' | 'wetLeaves';

interface CopperWindow extends Omit<TreatmentWindow, 'warningMessage'> {
  reason: VerdictReason;
  warnings: SprayWarning[];
}

/** Hourly values. */
interface BlockWeather {
  rainBeforeMm: (number | null)[];
  rainDuringMm: (number | null)[];
  rainAfterMm: (number | null)[];
  gustsKmh: (number | null)[];
}

export function listCopperWindows(timeline: Timeline, position: Position): CopperWindow[] {
  return timeline.forecastDays
    .slice(0, WINDOW_DAY_COUNT)
    .flatMap(({ date }) =>
      BLOCK_START_HOURS.map(startHour => assessBlock(timeline, position, date, startHour))
    );
}

function assessBlock(
  timeline: Timeline,
  position: Position,
  date: LocalDate,
  startHour: number
): CopperWindow {
  const startMs = getLocalTimeMs(date, startHour);
  const block = { startMs, endMs: startMs + BLOCK_HOUR_COUNT * millisecondsInHour };
  const weather = getBlockWeather(timeline, block);
  const reason = getVerdictReason(weather);
  const isDark = !isSunAboveHorizon(position, getDayOfYear(date), (startMs + block.endMs) / 2);
  return {
    date,
    startHour,
    endHour: startHour + BLOCK_HOUR_COUNT,
    ...VERDICTS_BY_REASON[reason],
    reason,
    rainMm: hasAllValues(weather.rainDuringMm) ? sumKnownRainMm(weather.rainDuringMm) : null,
    windGustKmh: hasAllValues(weather.gustsKmh) ? Math.max(...weather.gustsKmh) : null,
    warnings: listWarnings(sliceHours(timeline, block), isDark),
  };
}

function getBlockWeather(timeline: Timeline, block: TimeInterval): BlockWeather {
  const hours = sliceHours(timeline, block);
  const dryingEndMs = block.endMs + FOLLOWING_HOUR_COUNT * millisecondsInHour;
  const hoursBefore = listTrailingHours(timeline, block.startMs, PRECEDING_HOUR_COUNT);
  const hoursAfter = listTrailingHours(timeline, dryingEndMs, FOLLOWING_HOUR_COUNT);
  return {
    rainBeforeMm: hoursBefore.map(getNumericRainMm),
    rainDuringMm: hours.map(getNumericRainMm),
    rainAfterMm: hoursAfter.map(getNumericRainMm),
    gustsKmh: hours.map(({ windGustKmh }) => (windGustKmh === null ? null : round(windGustKmh, 1))),
  };
}

function getVerdictReason({
  rainBeforeMm,
  rainDuringMm,
  rainAfterMm,
  gustsKmh,
}: BlockWeather): VerdictReason {
  const gustKmh = findMaxKnownValue(gustsKmh) ?? 0;
  if (sumKnownRainMm(rainDuringMm) >= MIN_WETTING_RAIN_MM) return 'rainDuring';
  if (sumKnownRainMm(rainBeforeMm) >= MIN_WETTING_RAIN_MM) return 'rainBefore';
  if (sumKnownRainMm(rainAfterMm) >= MIN_WASH_OFF_RAIN_MM) return 'rainAfter';
  if (gustKmh > MAX_MARGINAL_GUST_KMH) return 'strongGusts';
  if (![rainBeforeMm, rainDuringMm, rainAfterMm, gustsKmh].every(hasAllValues)) {
    return 'missingData';
  }
  return gustKmh >= MIN_MARGINAL_GUST_KMH ? 'moderateGusts' : 'dryAndCalm';
}

function listWarnings(hours: WeatherHour[], isDark: boolean): SprayWarning[] {
  const temperaturesC = hours.map(hour => hour.temperatureC).filter(value => value !== null);
  const warnings: SprayWarning[] = [];
  if (Math.max(...temperaturesC) > MAX_SPRAY_TEMPERATURE_C) warnings.push('heat');
  if (Math.min(...temperaturesC) < MIN_SPRAY_TEMPERATURE_C) warnings.push('cold');
  if (hours.some(isWetHour)) warnings.push('wetLeaves');
  if (isDark) warnings.push('darkness');
  return warnings;
}
