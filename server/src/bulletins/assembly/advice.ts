import { MIN_ACTION_LEVEL, type Risk } from '@rugiada/contract';

import { getLocalDate } from '../../calendar';
import type { MessageKey } from '../../locales/messageKeys';
import type { DailyRisk } from '../../models/riskTrend';
import { getPhase } from '../../models/season';

import {
  type AdviceSituation,
  isCopperAdvice,
  selectRoutineAdvice,
  selectUrgentAdvice,
} from './adviceRules';
import type { AssemblyContext } from './context';
import type { RiskSubject } from './riskSubjects';

type Advice = Pick<
  Risk,
  'action' | 'shortAction' | 'headline' | 'isCopperAdvised' | 'eventStartsAt'
>;

export function renderAdvice(
  { validDate, currentTimeMs, translator }: AssemblyContext,
  { code, getSeason }: RiskSubject,
  { level, peak, onset }: DailyRisk
): Advice {
  const { eventStartMs, reasons } = onset.assessment;
  const situation: AdviceSituation = {
    level,
    phase: getSeason && getPhase(getSeason(validDate), validDate),
    isOutOfSeason: peak.assessment.isOutOfSeason === true,
    hasEventStarted: eventStartMs !== undefined && eventStartMs <= currentTimeMs,
    reasons: [...reasons, ...peak.assessment.reasons],
  };
  // The deadline is the start of the first event, which can be days before the peak.
  const values = translator.getWeekdayValues(
    eventStartMs === undefined ? onset.date : getLocalDate(eventStartMs)
  );

  const urgentKey = level >= MIN_ACTION_LEVEL ? selectUrgentAdvice(code, situation) : null;
  const key = urgentKey ?? selectRoutineAdvice(code, situation);
  const actionKeys: MessageKey[] = [`${key}.action`];
  if (level === 3) actionKeys.push(`veryHighAdvice.${code}`);
  return {
    action: translator.translateSentences(actionKeys, values),
    shortAction: translator.translateSentences([`${key}.shortAction`], values),
    headline: urgentKey && translator.translateSentences([`${urgentKey}.headline`], values),
    isCopperAdvised: isCopperAdvice(key),
    eventStartsAt:
      urgentKey && eventStartMs !== undefined ? new Date(eventStartMs).toISOString() : null,
  };
}
