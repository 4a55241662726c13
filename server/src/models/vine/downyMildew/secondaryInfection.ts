import { millisecondsInHour } from 'date-fns/constants';
import { meanBy, windowed } from 'es-toolkit';

import type { LocalDate } from '../../../calendar';
import type { WeatherHour } from '../../../weather/weatherHour';
import { listTrailingHours, type Timeline, type WeatherDay } from '../../weather/timeline';
import { isWetHour } from '../../weather/wetness';

/** Conditions of Agroscope's VitiMeteo-Plasmopara model. Published. */
const SPORULATION_HOUR_COUNT = 4;
const MIN_SPORULATION_TEMPERATURE_C = 12;
const MIN_INFECTION_DEGREE_HOURS = 50;
const MIN_INFECTION_TEMPERATURE_C = 3;
const MAX_INFECTION_TEMPERATURE_C = 29;

/** Darkness from 22:00 to 04:00 and the survival of sporangia are assumed. */
const DARKNESS_END_HOUR = 4;
const DARK_HOUR_COUNT = 6;
const SPORANGIA_SURVIVAL_DAYS = 7;

export interface SecondaryConditions {
  date: LocalDate;
  allowsSporulation: boolean;
  allowsInfection: boolean;
}

/** Returns the conditions of each day of `timeline`, which are the same for all varieties. */
export function listSecondaryConditions(timeline: Timeline): SecondaryConditions[] {
  let continuousDegreeHours = 0;
  return timeline.days.map(day => {
    let allowsInfection = false;
    for (const hour of day.hours) {
      const degreeHours = getInfectionDegreeHours(hour);
      continuousDegreeHours = degreeHours > 0 ? continuousDegreeHours + degreeHours : 0;
      allowsInfection ||= continuousDegreeHours >= MIN_INFECTION_DEGREE_HOURS;
    }
    return {
      date: day.date,
      allowsSporulation: isSporulationNight(timeline, day),
      allowsInfection,
    };
  });
}

function getInfectionDegreeHours(hour: WeatherHour): number {
  const temperatureC = hour.temperatureC ?? 0;
  const isInRange =
    temperatureC >= MIN_INFECTION_TEMPERATURE_C && temperatureC <= MAX_INFECTION_TEMPERATURE_C;
  return isInRange && isWetHour(hour) ? temperatureC : 0;
}

/** The published alternative to wetness, a humidity of 92%, is already a wet hour here. */
function isSporulationNight(timeline: Timeline, day: WeatherDay): boolean {
  const darknessEndMs = day.startMs + DARKNESS_END_HOUR * millisecondsInHour;
  const darkHours = listTrailingHours(timeline, darknessEndMs, DARK_HOUR_COUNT);
  if (!darkHours.some(isWetHour)) return false;
  return windowed(darkHours, SPORULATION_HOUR_COUNT).some(
    hours =>
      hours.every(isWetHour) &&
      meanBy(hours, hour => hour.temperatureC ?? 0) >= MIN_SPORULATION_TEMPERATURE_C
  );
}

/** Oil spots can sporulate from `firstSymptomDate`, the end of the season's first incubation. */
export function listSecondaryInfectionDates(
  dailyConditions: readonly SecondaryConditions[],
  firstSymptomDate: LocalDate
): LocalDate[] {
  const infectionDates: LocalDate[] = [];
  let sporangiaAgeDays = Infinity;
  for (const { date, allowsSporulation, allowsInfection } of dailyConditions) {
    sporangiaAgeDays = allowsSporulation && date >= firstSymptomDate ? 0 : sporangiaAgeDays + 1;
    if (allowsInfection && sporangiaAgeDays <= SPORANGIA_SURVIVAL_DAYS) infectionDates.push(date);
  }
  return infectionDates;
}
