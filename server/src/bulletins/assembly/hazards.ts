import { HAZARD_TYPES, type HazardDay, type HazardType } from '@rugiada/contract';

import { getLocalHour, type LocalDate } from '../../calendar';
import type { MessageKey } from '../../locales/messageKeys';
import type { Translator } from '../../locales/translator';
import { assessDrought } from '../../models/hazards/drought';
import { assessDust } from '../../models/hazards/dust';
import { assessFlood } from '../../models/hazards/flood';
import { assessFrost } from '../../models/hazards/frost';
import { assessHail } from '../../models/hazards/hail';
import type { HazardAssessment } from '../../models/hazards/hazardAssessment';
import { assessWildfire } from '../../models/hazards/wildfire';
import { assessWind } from '../../models/hazards/wind';
import { getPhase } from '../../models/season';

import type { AssemblyContext } from './context';

/** Ordered by type, then date. A low level that rests on missing inputs has no entry. */
export function listHazards(context: AssemblyContext): HazardDay[] {
  const assessmentsByType = assessHazards(context);
  return HAZARD_TYPES.flatMap(type =>
    context.timeline.forecastDays.flatMap(({ date }, dayOffset) => {
      const assessment = assessmentsByType[type][dayOffset];
      if (!assessment || (assessment.isLowerBound && assessment.level === 0)) return [];
      return renderHazard(type, date, assessment, context.translator);
    })
  );
}

function assessHazards(context: AssemblyContext): Record<HazardType, (HazardAssessment | null)[]> {
  const { timeline, nights, vines, cellCenter, districtCell } = context;
  const { forecastDays } = timeline;
  const hasVineShoots = (date: LocalDate): boolean =>
    vines.some(({ getSeason }) => getPhase(getSeason(date), date) !== 'dormant');
  return {
    frost: nights.map(night => assessFrost(night, hasVineShoots(night.date))),
    hail: forecastDays.map(day => assessHail(timeline, day)),
    drought: assessDrought(timeline, cellCenter.lat),
    wildfire: assessWildfire(timeline),
    flood: forecastDays.map(day => assessFlood(timeline, day, districtCell?.annualRainMm)),
    wind: forecastDays.map(assessWind),
    dust: forecastDays.map(assessDust),
  };
}

function renderHazard(
  type: HazardType,
  date: LocalDate,
  assessment: HazardAssessment,
  translator: Translator
): HazardDay {
  const { level, variant, interval } = assessment;
  const values = {
    ...assessment.values,
    ...translator.getWeekdayValues(date),
    // An interval that ends at midnight ends at 24, not at 0.
    hours: interval && `${getLocalHour(interval.startMs)}–${getLocalHour(interval.endMs) || 24}`,
  };
  const noteKeys: MessageKey[] = [`hazards.${variant}.note${level}`];
  if (interval) noteKeys.push('hazardHours');
  if (assessment.isLowerBound) noteKeys.push('reasons.incompleteData');
  return {
    date,
    type,
    level,
    note: translator.translateSentences(noteKeys, values),
    action:
      level === 2 || level === 3
        ? translator.translateSentences([`hazards.${variant}.action${level}`], values)
        : null,
    startsAt: interval ? new Date(interval.startMs).toISOString() : null,
    endsAt: interval ? new Date(interval.endMs).toISOString() : null,
  };
}
