import type { TreatmentWindow } from '@rugiada/contract';
import type { TFunction } from 'i18next';

import { addCalendarDays } from '../dates';
import type { Formatters } from '../formatters';

import type { CopperAdvice } from './advice';

interface AdviceText {
  /** Undefined without a recorded treatment, when the bulletin's own instruction applies. */
  title?: string;
  detail: string;
}

function formatWindowAdvice(
  window: TreatmentWindow | undefined,
  t: TFunction,
  { formatRelativeDay }: Formatters
): string {
  if (!window) return t('copper.window.none');
  const { date, startHour, endHour, verdict } = window;
  const key = verdict === 'good' ? 'copper.window.good' : 'copper.window.marginal';
  return t(key, { day: formatRelativeDay(date), startHour, endHour });
}

export function formatCopperAdvice(
  advice: CopperAdvice,
  t: TFunction,
  formatters: Formatters
): AdviceText {
  if (advice.kind === 'wait') {
    return { title: t('copper.advice.wait'), detail: t('copper.advice.noInfection') };
  }
  if (advice.kind === 'protected') {
    const day = formatters.formatDate(addCalendarDays(advice.endDate, -1), 'EEEE d');
    return {
      title: t('copper.advice.protected'),
      detail: t('copper.advice.protectedUntil', { day }),
    };
  }

  const { rainDate, window } = advice;
  const hasNoWindowBeforeRain = !window && rainDate !== null && advice.kind !== 'renew_after_rain';
  const detail = hasNoWindowBeforeRain
    ? t('copper.window.noneBeforeRain')
    : formatWindowAdvice(window, t, formatters);
  if (advice.kind === 'treat') {
    // A bulletin that was fetched before the rain started still says to treat before it.
    return {
      detail: advice.hasRainStarted ? t('copper.window.afterRainStart', { detail }) : detail,
    };
  }
  if (advice.kind === 'verify') return { title: t('copper.advice.verify'), detail };
  if (rainDate === null) return { title: t('copper.advice.renewSoon'), detail };

  const day = formatters.formatRelativeDay(rainDate);
  return {
    title: t(`copper.advice.${hasNoWindowBeforeRain ? 'exposed' : advice.kind}`, { day }),
    detail,
  };
}
