import { getRiskLevel, type Level, MAX_SCORE, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { maxBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';

import type { RiskAssessment, RiskModel } from './riskModel';
import type { WeatherDay } from './weather/timeline';

interface ScoreAdjustment {
  reportIncrease: number;
  susceptibilityFactor: number;
}

interface AssessedDay {
  date: LocalDate;
  assessment: RiskAssessment | null;
}

interface ScoredDay {
  date: LocalDate;
  assessment: RiskAssessment;
  score: number;
}

export interface DailyRisk {
  score: number;
  level: Level;
  /** The day of the look-ahead that sets `score`. */
  peak: ScoredDay;
  /** The first day of the look-ahead that needs the same action as `peak` and leaves time for it. */
  onset: ScoredDay;
  /** The part of `score` that is due to field reports. */
  scoreIncrease: number;
  /** True when missing inputs allow a higher level. */
  isLowerBound: boolean;
}

/** Sets `upperBoundScore` to the maximum on a day that lacks temperature, humidity or rain. */
export function requireCompleteDays(model: RiskModel): RiskModel {
  return {
    ...model,
    assessDay: day => {
      const assessment = model.assessDay(day);
      if (day.isComplete || assessment?.isOutOfSeason) return assessment;
      return assessment && day.hasWeather ? { ...assessment, upperBoundScore: MAX_SCORE } : null;
    },
  };
}

/** Returns the risk of each of `days`, or null where a low level would rest on missing inputs. */
export function calculateRiskTrend(
  model: RiskModel,
  days: readonly WeatherDay[],
  getAdjustment: (dayOffset: number) => ScoreAdjustment
): (DailyRisk | null)[] {
  const assessedDays = days.map(day => ({ date: day.date, assessment: model.assessDay(day) }));
  return days.map((day, dayOffset) => {
    const lookaheadDays = assessedDays
      .slice(dayOffset, dayOffset + model.lookaheadDayCount + 1)
      .filter(({ assessment }) => !assessment?.hasEnded);
    const dailyRisk = calculateDailyRisk(lookaheadDays, getAdjustment(dayOffset));
    const isUnprovenLow = dailyRisk?.level === 0 && (dailyRisk.isLowerBound || !day.hasWeather);
    return isUnprovenLow ? null : dailyRisk;
  });
}

function calculateDailyRisk(days: AssessedDay[], adjustment: ScoreAdjustment): DailyRisk | null {
  const scoredDays = scoreDays(days, adjustment);
  const peak = maxBy(scoredDays, day => day.score);
  if (!peak) return null;

  const level = getRiskLevel(peak.score);
  const isLowerBound = days.some(day => getUpperBoundLevel(day.assessment, adjustment) > level);
  const onsetLevel = Math.min(level, MIN_ACTION_LEVEL);
  const onset =
    scoredDays.find(
      ({ score, assessment }) => getRiskLevel(score) >= onsetLevel && !assessment.isTooLateToProtect
    ) ?? peak;
  const daysWithoutReports =
    adjustment.reportIncrease > 0
      ? scoreDays(days, { ...adjustment, reportIncrease: 0 })
      : scoredDays;
  const scoreIncrease = peak.score - Math.max(...daysWithoutReports.map(day => day.score));
  return { score: peak.score, level, peak, onset, scoreIncrease, isLowerBound };
}

function scoreDays(days: AssessedDay[], adjustment: ScoreAdjustment): ScoredDay[] {
  return days
    .map(({ date, assessment }) => {
      if (!assessment) return null;
      const { score, scoreCap = MAX_SCORE } = assessment;
      return { date, assessment, score: Math.min(adjustScore(score, adjustment), scoreCap) };
    })
    .filter(day => day !== null);
}

function getUpperBoundLevel(assessment: RiskAssessment | null, adjustment: ScoreAdjustment): Level {
  if (!assessment) return getRiskLevel(MAX_SCORE);
  const { score, upperBoundScore = score } = assessment;
  return upperBoundScore > score ? getRiskLevel(adjustScore(upperBoundScore, adjustment)) : 0;
}

function adjustScore(score: number, adjustment: ScoreAdjustment): number {
  return Math.round((score + adjustment.reportIncrease) * adjustment.susceptibilityFactor);
}
