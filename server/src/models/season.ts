import type { GrowthStage, Phenology } from '@rugiada/contract';

import { addCalendarDays, countDaysBetween, type LocalDate } from '../calendar';

/** A growth stage or a substage. */
export type Phase = GrowthStage | NonNullable<Phenology['substage']>;

interface PhaseStart {
  phase: Phase;
  date: LocalDate;
}

/** The phases that one variety reaches in one year, in order, from budbreak to dormancy. */
export type Season = readonly PhaseStart[];

/** Returns the season of the year of `date`. */
export type SeasonLookup = (date: LocalDate) => Season;

/**
 * Phases come from different degree-day sums, so unusual weather can predict them out of order.
 * Each starts at least a day after the previous one, and none follows a phase that is not reached.
 */
export function createSeason(
  predictions: readonly (readonly [Phase, LocalDate | undefined])[],
  dormancyDate: LocalDate
): Season {
  const starts: PhaseStart[] = [];
  for (const [phase, predictedDate] of predictions) {
    if (!predictedDate) break;
    const previousDate = starts.at(-1)?.date;
    const isOutOfOrder = previousDate !== undefined && predictedDate <= previousDate;
    const date = isOutOfOrder ? addCalendarDays(previousDate, 1) : predictedDate;
    if (date >= dormancyDate) break;
    starts.push({ phase, date });
  }
  return [...starts, { phase: 'dormant', date: dormancyDate }];
}

export function getPhase(season: Season, date: LocalDate): Phase {
  return season.findLast(start => start.date <= date)?.phase ?? 'dormant';
}

export function findPhaseDate(season: Season, phase: Phase): LocalDate | undefined {
  return season.find(start => start.phase === phase)?.date;
}

export function hasReachedPhase(season: Season, phase: Phase, date: LocalDate): boolean {
  const phaseDate = findPhaseDate(season, phase);
  return phaseDate !== undefined && phaseDate <= date;
}

/** Negative before `phase`, and -Infinity when the season does not reach it. */
export function countDaysSincePhase(season: Season, phase: Phase, date: LocalDate): number {
  const phaseDate = findPhaseDate(season, phase);
  return phaseDate ? countDaysBetween(phaseDate, date) : -Infinity;
}
