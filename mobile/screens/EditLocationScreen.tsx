import { isInDistrict } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutsideDistrictBanner } from '@/components/bulletin/OutsideDistrictBanner';
import { StackScreen } from '@/components/navigation/StackScreen';
import { LocationChooser } from '@/components/setup/LocationChooser';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useProfile } from '@/contexts/ProfileContext';

export function EditLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <StackScreen title={t('settings.location')}>
      <ScreenScrollView>
        <ListSection title={t('settings.currentLocation')}>
          <RowContent icon="map-marker" label={profile.placeName} />
        </ListSection>
        {!isInDistrict(profile) && <OutsideDistrictBanner />}
        <Card>
          <LocationChooser />
        </Card>
      </ScreenScrollView>
    </StackScreen>
  );
}
