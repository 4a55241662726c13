import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useBulletin } from '@/contexts/BulletinContext';
import { useColors } from '@/contexts/PaletteContext';
import type { Forecast } from '@/hooks/useForecast';

interface ForecastSourceBannerProps {
  source: Forecast['source'];
  onRetry: () => void;
}

/** Explains a forecast that does not come from the current bulletin. */
export function ForecastSourceBanner({
  source,
  onRetry,
}: ForecastSourceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { bulletin } = useBulletin();
  if (source === 'bulletin') return null;
  return (
    <Banner
      tone={colors.caution}
      icon="cloud-alert"
      title={t(bulletin ? 'weather.fallback.noForecast' : 'weather.fallback.noBulletin')}
      message={t(`weather.fallback.${source}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
