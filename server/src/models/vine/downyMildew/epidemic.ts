import { memoize } from 'es-toolkit';

import type { LocalDate } from '../../../calendar';
import type { SeasonLookup } from '../../season';
import { listTrailingDays, type Timeline, type WeatherDay } from '../../weather/timeline';
import { hasSusceptibleCanopy } from '../phenology';

import { type Incubation, predictIncubation } from './incubation';
import {
  findInfectingRain,
  findWettestWindow,
  type InfectingRain,
  type RainWindow,
} from './primaryInfection';
import {
  listSecondaryConditions,
  listSecondaryInfectionDates,
  type SecondaryConditions,
} from './secondaryInfection';

/** The infections that the weather allows on a vine that is always susceptible. */
interface Scenario {
  primaryInfectionDays: WeatherDay[];
  getIncubation(infectionDay: WeatherDay): Incubation;
  secondaryConditions: SecondaryConditions[];
}

/** The part of the model that does not depend on the variety. */
export interface DownyMildewWeather {
  /** By day index. */
  infectingRains: (InfectingRain | null)[];
  getWettestWindow(day: WeatherDay): RainWindow | undefined;
  knownScenario: Scenario;
  /** Assumes that every gap in the data hides an infection. */
  worstCaseScenario: Scenario;
}

export interface Epidemic {
  /** One for each primary infection. */
  incubations: Incubation[];
  secondaryInfectionDates: LocalDate[];
}

export function analyzeDownyMildewWeather(timeline: Timeline): DownyMildewWeather {
  const { days } = timeline;
  const infectingRains = days.map(day => findInfectingRain(timeline, day));
  const secondaryConditions = listSecondaryConditions(timeline);
  // Rain windows and nights reach back into the previous day.
  const hasGapByDay = days.map(day =>
    listTrailingDays(timeline, day, 2).some(({ isComplete }) => !isComplete)
  );

  const getIncubation = memoize((day: WeatherDay) => predictIncubation(days, day));
  const createScenario = (isAssumedInfection: (dayIndex: number) => boolean): Scenario => ({
    primaryInfectionDays: days.filter(
      ({ index }) => infectingRains[index] || isAssumedInfection(index)
    ),
    getIncubation,
    secondaryConditions: secondaryConditions.map((conditions, index) =>
      isAssumedInfection(index)
        ? { ...conditions, allowsSporulation: true, allowsInfection: true }
        : conditions
    ),
  });
  return {
    infectingRains,
    getWettestWindow: memoize((day: WeatherDay) => findWettestWindow(timeline, day)),
    knownScenario: createScenario(() => false),
    worstCaseScenario: createScenario(dayIndex => hasGapByDay[dayIndex] === true),
  };
}

/** Keeps the infections of `scenario` that find the variety susceptible. */
export function simulateEpidemic(scenario: Scenario, getSeason: SeasonLookup): Epidemic {
  const isSusceptible = (date: LocalDate): boolean => hasSusceptibleCanopy(getSeason(date), date);
  const incubations = scenario.primaryInfectionDays
    .filter(day => isSusceptible(day.date))
    .map(day => scenario.getIncubation(day));
  const firstSymptomDate = incubations[0]?.symptomDate;
  const secondaryInfectionDates = firstSymptomDate
    ? listSecondaryInfectionDates(scenario.secondaryConditions, firstSymptomDate)
    : [];
  return { incubations, secondaryInfectionDates: secondaryInfectionDates.filter(isSusceptible) };
}
