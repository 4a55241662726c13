import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/contexts/PaletteContext';
import { POSITION_SOURCES, type ReportLocation } from '@/hooks/useReportLocation';
import { createFarmLocation } from '@/services/location.service';

import { ChipGroup } from './ChipGroup';
import { FormField, type FormFieldHandle } from './FormField';

export function PositionField({ location }: { location: ReportLocation }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldRef = useRef<FormFieldHandle>(null);
  const { result } = location;
  const failure = result && result.status !== 'found' ? result.status : null;

  // A timeout can come after the user has scrolled away, and must not go unnoticed.
  useEffect(() => {
    if (failure) fieldRef.current?.focus();
  }, [failure]);

  return (
    <FormField ref={fieldRef} label={t('reports.form.position.label')}>
      <ChipGroup
        options={POSITION_SOURCES.map(value => ({
          value,
          label: t(`reports.form.position.${value}`),
        }))}
        selectedValue={location.source}
        onSelect={location.selectSource}
      />
      {result?.status === 'found' && (
        <Banner
          tone={colors.info}
          icon="map-marker"
          title={t('reports.form.position.found', createFarmLocation(result.position))}
        />
      )}
      {failure && (
        <Banner
          tone={colors.caution}
          icon="map-marker-off"
          title={t(`setup.location.${failure}.title`)}
          message={t(`reports.form.position.${failure}`)}
        />
      )}
      <View style={styles.privacyNote}>
        <Icon name="shield-checkmark" size={18} color={colors.success.foreground} />
        <AppText variant="caption" style={styles.privacyText}>
          {t('reports.form.position.privacy')}
        </AppText>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', gap: 8, marginTop: 4 },
  privacyText: { flex: 1 },
});
