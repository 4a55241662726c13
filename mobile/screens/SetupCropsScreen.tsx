import { isInDistrict } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationLabel } from '@/components/bulletin/LocationLabel';
import { OutsideDistrictBanner } from '@/components/bulletin/OutsideDistrictBanner';
import { StackScreen } from '@/components/navigation/StackScreen';
import { CropSelector } from '@/components/setup/CropSelector';
import { SetupProgress } from '@/components/setup/SetupProgress';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useCropSelectionForm } from '@/hooks/useCropSelectionForm';
import type { ScreenProps } from '@/navigation/routes';
import type { CropSelection } from '@/services/profile.service';

const EMPTY_SELECTION: CropSelection = { crops: [], grapeVarieties: [], oliveCultivars: [] };

export function SetupCropsScreen({ navigation, route }: ScreenProps<'SetupCrops'>): ReactElement {
  const { t } = useTranslation();
  const { location } = route.params;
  const form = useCropSelectionForm(EMPTY_SELECTION, cropSelection =>
    navigation.navigate('SetupNotifications', { location, cropSelection })
  );
  return (
    <StackScreen
      headerAccessory={<SetupProgress stepNumber={2} />}
      footer={
        <>
          {form.errorMessage && <FieldError message={form.errorMessage} />}
          <Button label={t('common.continue')} onPress={form.submitSelection} />
        </>
      }
    >
      <ScreenScrollView>
        <LocationLabel text={location.placeName} />
        {!isInDistrict(location) && <OutsideDistrictBanner />}
        <CropSelector selection={form.selection} onChange={form.setSelection} />
      </ScreenScrollView>
    </StackScreen>
  );
}
