import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useColors } from '@/contexts/PaletteContext';

export function OutsideDistrictBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone={useColors().caution}
      icon="map-marker-alert"
      title={t('bulletin.outsideDistrict.title')}
      message={t('bulletin.outsideDistrict.message')}
    />
  );
}
