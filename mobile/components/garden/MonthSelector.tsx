import { monthsInYear } from 'date-fns/constants';
import { setMonth } from 'date-fns/setMonth';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodSelector } from '@/components/ui/PeriodSelector';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatIsoDate } from '@/utils/dates';

interface MonthSelectorProps {
  /** From 1 to 12. */
  month: number;
  onSelect: (month: number) => void;
}

export function MonthSelector({ month, onSelect }: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateInMonth = formatIsoDate(setMonth(useCurrentTime(), month - 1));
  return (
    <PeriodSelector
      title={upperFirst(formatDate(dateInMonth, 'MMMM'))}
      previousAction={{
        label: t('crops.garden.previousMonth'),
        onPress: () => onSelect(month === 1 ? monthsInYear : month - 1),
      }}
      nextAction={{
        label: t('crops.garden.nextMonth'),
        onPress: () => onSelect(month === monthsInYear ? 1 : month + 1),
      }}
    />
  );
}
