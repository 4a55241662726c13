import { MIN_ACTION_LEVEL, type Phenology, type Risk } from '@rugiada/contract';
import type { TFunction } from 'i18next';

import { isTreatmentSufficient } from '../copper/advice';
import { formatCopperAdvice } from '../copper/adviceText';
import type { Formatters } from '../formatters';
import { formatHazardTiming } from '../weather/hazardTiming';

import type { TodaySummary } from './summary';

export interface SummaryText {
  overline: string;
  title: string;
  detail: string;
}

function formatRiskLevel({ code, level }: Risk, t: TFunction): string {
  return t('today.summary.riskLevel', {
    name: t(`terms.alertType.${code}`),
    level: t(`terms.level.${level}`).toLowerCase(),
  });
}

function formatCountdown(
  { variety, daysToBudbreak, nextStageDate }: Phenology,
  t: TFunction,
  { formatDate }: Formatters
): SummaryText {
  return {
    overline: t('today.summary.quiet'),
    title: t('today.summary.countdown', { count: daysToBudbreak ?? 0 }),
    detail: t('today.summary.countdownDetail', {
      variety: t(`terms.variety.${variety}`),
      day: nextStageDate && formatDate(nextStageDate, 'EEEE d MMMM'),
    }),
  };
}

export function formatTodaySummary(
  summary: TodaySummary,
  currentDate: string,
  t: TFunction,
  formatters: Formatters
): SummaryText {
  switch (summary.kind) {
    case 'hazard': {
      const name = t(`terms.alertType.${summary.hazard.type}`);
      return {
        overline: t('today.summary.action'),
        title: summary.hazard.action ?? name,
        detail: `${name} · ${formatHazardTiming(summary.hazard, currentDate, t, formatters)}`,
      };
    }
    case 'risk':
      return {
        overline: t('today.summary.action'),
        title: summary.risk.headline ?? summary.risk.shortAction,
        detail: formatRiskLevel(summary.risk, t),
      };
    case 'copper': {
      const { title, detail } = formatCopperAdvice(summary.advice, t, formatters);
      const isUrgent =
        summary.risk.level >= MIN_ACTION_LEVEL && !isTreatmentSufficient(summary.advice);
      return {
        overline: isUrgent ? t('today.summary.action') : formatRiskLevel(summary.risk, t),
        title: title ?? summary.risk.headline ?? summary.risk.shortAction,
        detail,
      };
    }
    case 'stale':
    case 'incomplete':
      return {
        overline: t('today.summary.caution'),
        title: t(`today.summary.${summary.kind}.title`),
        detail: t(`today.summary.${summary.kind}.detail`),
      };
    case 'watch':
      return {
        overline: t('today.summary.watch'),
        title: summary.risk.shortAction,
        detail: formatRiskLevel(summary.risk, t),
      };
    case 'countdown':
      return formatCountdown(summary.phenology, t, formatters);
    case 'seasonal':
      return {
        overline: t('today.summary.quiet'),
        title: summary.advice?.title ?? t('today.summary.lowRisks.title'),
        detail: summary.advice?.body ?? t('today.summary.lowRisks.detail'),
      };
  }
}
