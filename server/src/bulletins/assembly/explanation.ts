import type { Factor, Risk } from '@rugiada/contract';
import { round } from 'es-toolkit';

import type { FactorId, MessageKey } from '../../locales/messageKeys';
import type { MessageValues, Translator } from '../../locales/translator';
import type { RiskFactor } from '../../models/riskModel';
import type { DailyRisk } from '../../models/riskTrend';

/** Estimates, which have no decimals. Measured factors have one. */
const INTEGER_FACTOR_IDS: readonly FactorId[] = [
  'shootLength',
  'degreeDays',
  'stageSusceptibility',
  'openWounds',
];

/** The explanation quotes each factor through the placeholder with its id, so the two agree. */
export function renderExplanation(
  { peak, isLowerBound }: DailyRisk,
  translator: Translator
): Pick<Risk, 'factors' | 'explanation'> {
  const { reasons, symptomDate } = peak.assessment;
  const values: MessageValues = {
    ...translator.getWeekdayValues(peak.date),
    symptomDate: symptomDate && translator.formatDate(symptomDate),
  };
  const factors: Factor[] = [];
  for (const riskFactor of peak.assessment.factors) {
    if (riskFactor.value === null) continue;
    const factor = renderFactor(riskFactor, riskFactor.value, translator);
    factors.push(factor);
    values[riskFactor.id] = factor.value;
  }

  const sentenceKeys = reasons.map((reason): MessageKey => `reasons.${reason}`);
  if (isLowerBound) sentenceKeys.push('reasons.incompleteData');
  return { factors, explanation: translator.translateSentences(sentenceKeys, values) };
}

function renderFactor(factor: RiskFactor, value: number, translator: Translator): Factor {
  return {
    name: translator.translate(`factors.${factor.id}.name`),
    value: roundFactorValue(factor, value),
    unit: translator.translate(`factors.${factor.id}.unit`),
    threshold: factor.threshold,
    comparison: factor.comparison,
    met: isThresholdMet(factor, value),
  };
}

function isThresholdMet({ comparison, threshold }: RiskFactor, value: number): boolean {
  return comparison === 'at_least' ? value >= threshold : value <= threshold;
}

/** Never rounds onto a threshold that `value` misses: 9.96 mm is shown as 9.9, not as 10. */
function roundFactorValue(factor: RiskFactor, value: number): number {
  const precision = INTEGER_FACTOR_IDS.includes(factor.id) ? 0 : 1;
  const roundedValue = round(value, precision);
  if (isThresholdMet(factor, roundedValue) === isThresholdMet(factor, value)) return roundedValue;
  const step = Math.sign(value - factor.threshold) * 10 ** -precision;
  return round(factor.threshold + step, precision);
}
