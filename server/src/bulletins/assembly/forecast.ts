import { type ForecastDay, forecastDaySchema } from '@rugiada/contract';
import { isNil, round } from 'es-toolkit';

import { hasAllValues } from '../../models/weather/hourlySeries';
import type { Night } from '../../models/weather/nights';
import type { WeatherDay } from '../../models/weather/timeline';
import { getWeatherCondition } from '../../models/weather/weatherCondition';

/** A value is null unless every hour of the day has it. Days without any value are left out. */
export function listForecastDays(
  days: readonly WeatherDay[],
  nights: readonly Night[] = []
): ForecastDay[] {
  return days.flatMap(day => {
    const gustsKmh = day.hours.map(hour => hour.windGustKmh);
    const values = {
      tMin: roundKnownValue(day.temperature?.minC, 1),
      tMax: roundKnownValue(day.temperature?.maxC, 1),
      rainMm: day.missingRainHourCount === 0 ? round(day.knownRainMm, 1) : null,
      windGustKmh: hasAllValues(gustsKmh) ? Math.round(Math.max(...gustsKmh)) : null,
      humidityPct: roundKnownValue(day.meanHumidityPct, 0),
    };
    if (Object.values(values).every(isNil)) return [];
    const night = nights.find(({ date }) => date === day.date);
    return {
      date: day.date,
      ...values,
      nightMinimumC: night?.isComplete ? night.minTemperatureC : null,
      weatherCondition: getWeatherCondition(day),
      source: getMajoritySource(day),
    };
  });
}

function roundKnownValue(value: number | null | undefined, precision: number): number | null {
  return isNil(value) ? null : round(value, precision);
}

function getMajoritySource({ hours }: WeatherDay): ForecastDay['source'] {
  const majoritySource = forecastDaySchema.shape.source.options.find(
    source => hours.filter(hour => hour.source === source).length > hours.length / 2
  );
  return majoritySource ?? 'numeric';
}
