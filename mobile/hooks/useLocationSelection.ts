import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { FarmLocation } from '@/services/profile.service';

import { useSave } from './useSave';

/** Returns the handler of a chosen location: it continues Setup, or updates an existing profile. */
export function useLocationSelection(): (location: FarmLocation) => void {
  const { t } = useTranslation();
  const { profile } = useServices();
  const navigation = useNavigation();
  const save = useSave();
  const showSnackbar = useSnackbar();

  return location => {
    if (profile.getValue() === null) {
      navigation.navigate('SetupCrops', { location });
      return;
    }
    save(
      profile.update(current => current && { ...current, ...location }),
      () => {
        navigation.dispatch(StackActions.popToTop());
        showSnackbar({ message: t('settings.locationSaved', { placeName: location.placeName }) });
      }
    );
  };
}
