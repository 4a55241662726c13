import type { Bulletin } from '@rugiada/contract';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useProfile } from '@/contexts/ProfileContext';
import { formatIsoDate } from '@/utils/dates';
import { getTodaySummary, type TodaySummary } from '@/utils/today/summary';
import { formatTodaySummary, type SummaryText } from '@/utils/today/summaryText';

import { useCopperProtection } from './useCopperProtection';
import { useFormatters } from './useFormatters';

export function useTodaySummary(bulletin: Bulletin): { summary: TodaySummary; text: SummaryText } {
  const { t } = useTranslation();
  const selection = useProfile();
  const currentTime = useCurrentTime();
  const formatters = useFormatters();
  const copperAdvice = useCopperProtection(bulletin).advice;

  const summary = getTodaySummary({ bulletin, selection, copperAdvice, currentTime });
  return { summary, text: formatTodaySummary(summary, formatIsoDate(currentTime), t, formatters) };
}
