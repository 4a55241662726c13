import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { createFormatters, type Formatters } from '@/utils/formatters';

import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return createFormatters(useLanguage(), t, useCurrentTime());
}
