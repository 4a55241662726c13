import { useNavigation } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertSettingsSection } from '@/components/alerts/AlertSettingsSection';
import { DeleteDataButton } from '@/components/settings/DeleteDataButton';
import { PreferenceRow } from '@/components/settings/PreferenceRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import {
  LANGUAGE_PREFERENCES,
  type Preferences,
  THEME_PREFERENCES,
} from '@/services/preferences.service';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { preferences } = useServices();
  const { language, theme } = useStoredValue(preferences);
  const save = useSave();
  const cropNames = capitalize(profile.crops.map(crop => t(`terms.crop.${crop}`)).join(', '));

  function savePreferences(changes: Partial<Preferences>): void {
    save(preferences.update(current => ({ ...current, ...changes })));
  }

  return (
    <ScreenScrollView>
      <AppText variant="title" role="heading">
        {t('common.tabs.Settings')}
      </AppText>
      <ListSection title={t('settings.farmSection')}>
        <ListRow
          icon="map-marker"
          label={t('settings.location')}
          value={profile.placeName}
          onPress={() => navigation.navigate('EditLocation')}
        />
        <ListRow
          icon="leaf"
          label={t('settings.crops')}
          value={cropNames}
          onPress={() => navigation.navigate('EditCrops')}
        />
      </ListSection>
      <AlertSettingsSection />
      <ListSection title={t('settings.appSection')}>
        <PreferenceRow
          icon="translate"
          label={t('settings.language.label')}
          options={LANGUAGE_PREFERENCES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          selectedValue={language}
          onSelect={value => savePreferences({ language: value })}
        />
        <PreferenceRow
          icon="weather-night"
          label={t('settings.theme.label')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          selectedValue={theme}
          onSelect={value => savePreferences({ theme: value })}
        />
        <ListRow
          icon="information"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListSection>
      <DeleteDataButton />
    </ScreenScrollView>
  );
}
