import type { Risk, RiskCode } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { calculateReportAdjustments, type ReportAdjustment } from '../../models/reportAdjustment';
import { calculateRiskTrend } from '../../models/riskTrend';

import { renderAdvice } from './advice';
import type { AssemblyContext } from './context';
import { renderExplanation } from './explanation';
import { listRiskSubjects, type RiskSubject } from './riskSubjects';

export function listRisks(context: AssemblyContext): Risk[] {
  const { timeline, currentTimeMs, reports, cellCenter } = context;
  const trendTimesMs = timeline.forecastDays.map(
    (_, dayOffset) => currentTimeMs + dayOffset * millisecondsInDay
  );
  const getReportAdjustments = memoize((code: RiskCode) =>
    calculateReportAdjustments(code, reports, cellCenter, trendTimesMs)
  );
  return listRiskSubjects(context)
    .map(subject => createRisk(context, subject, getReportAdjustments(subject.code)))
    .filter(risk => risk !== null);
}

function createRisk(
  context: AssemblyContext,
  subject: RiskSubject,
  reportAdjustments: ReportAdjustment[]
): Risk | null {
  const { timeline, translator } = context;
  const { code, crop, variety, model, susceptibility } = subject;
  const trend = calculateRiskTrend(model, timeline.forecastDays, dayOffset => ({
    reportIncrease: reportAdjustments[dayOffset]?.scoreIncrease ?? 0,
    susceptibilityFactor: susceptibility?.factor ?? 1,
  }));
  const [currentRisk] = trend;
  if (!currentRisk) return null;

  const { level, score, peak, scoreIncrease } = currentRisk;
  const reportCount = reportAdjustments[0]?.reportCount ?? 0;
  return {
    variety,
    crop,
    code,
    level,
    score,
    isInSeason: !peak.assessment.isOutOfSeason,
    peakDate: peak.date,
    ...renderExplanation(currentRisk, translator),
    ...renderAdvice(context, subject, currentRisk),
    trend: trend.map(dailyRisk => dailyRisk?.score ?? null),
    lastInfectionDate: timeline.pastDays.findLast(day => model.isInfectionDay?.(day))?.date ?? null,
    nextInfectionDate: timeline.forecastDays.find(day => model.isInfectionDay?.(day))?.date ?? null,
    susceptibility: susceptibility
      ? {
          factor: susceptibility.factor,
          note: translator.translate(`cultivars.susceptibility.${susceptibility.rating}`),
        }
      : null,
    reportAdjustment: scoreIncrease > 0 ? { reportCount, scoreIncrease } : null,
  };
}
