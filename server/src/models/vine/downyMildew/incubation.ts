import type { LocalDate } from '../../../calendar';
import type { WeatherDay } from '../../weather/timeline';

const MIN_HUMID_DAY_PCT = 75;

/** Daily progress of the incubation by mean temperature (Goidanich). Published. */
const DAILY_PROGRESS = [
  { temperatureC: 12, dryDayPct: 0, humidDayPct: 5.25 },
  { temperatureC: 13, dryDayPct: 5.3, humidDayPct: 7.1 },
  { temperatureC: 14, dryDayPct: 6.6, humidDayPct: 9 },
  { temperatureC: 15, dryDayPct: 7.6, humidDayPct: 10.6 },
  { temperatureC: 16, dryDayPct: 8.5, humidDayPct: 11.7 },
  { temperatureC: 17, dryDayPct: 10, humidDayPct: 13.25 },
  { temperatureC: 18, dryDayPct: 11.1, humidDayPct: 15.3 },
  { temperatureC: 19, dryDayPct: 12.5, humidDayPct: 16.6 },
  { temperatureC: 20, dryDayPct: 14.2, humidDayPct: 20 },
  { temperatureC: 21, dryDayPct: 15.3, humidDayPct: 22.2 },
  { temperatureC: 22, dryDayPct: 16.6, humidDayPct: 22.2 },
  { temperatureC: 23, dryDayPct: 18.1, humidDayPct: 25 },
  { temperatureC: 24, dryDayPct: 18.1, humidDayPct: 25 },
  { temperatureC: 25, dryDayPct: 16.6, humidDayPct: 22.2 },
];

export interface Incubation {
  infectionDate: LocalDate;
  /** The day on which oil spots appear. Undefined when it is beyond the forecast. */
  symptomDate?: LocalDate;
}

/** A missing input takes the slowest progress, so that a gap never ends an incubation early. */
function getDailyProgressPct({ temperature, meanHumidityPct }: WeatherDay): number {
  if (!temperature) return 0;
  const row = DAILY_PROGRESS.findLast(({ temperatureC }) => temperatureC <= temperature.meanC);
  if (!row) return 0;
  return (meanHumidityPct ?? 0) >= MIN_HUMID_DAY_PCT ? row.humidDayPct : row.dryDayPct;
}

/** Adds the daily progress from the day after `infectionDay` until it reaches 100%. */
export function predictIncubation(
  days: readonly WeatherDay[],
  infectionDay: WeatherDay
): Incubation {
  let progressPct = 0;
  for (const day of days.slice(infectionDay.index + 1)) {
    progressPct += getDailyProgressPct(day);
    if (progressPct >= 100) return { infectionDate: infectionDay.date, symptomDate: day.date };
  }
  return { infectionDate: infectionDay.date };
}

/** Returns the earliest incubation that is in progress on `date`. */
export function findActiveIncubation(
  incubations: readonly Incubation[],
  date: LocalDate
): Incubation | undefined {
  return incubations.find(
    ({ infectionDate, symptomDate }) =>
      infectionDate <= date && (!symptomDate || date <= symptomDate)
  );
}
