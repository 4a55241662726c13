import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useColors } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ReportPhoto } from '@/hooks/useReportPhoto';

import { PhotoThumbnail } from '../PhotoThumbnail';

import { FormField } from './FormField';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

export function PhotoField({ photo }: { photo: ReportPhoto }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { photos } = useServices();
  const { fileName, failure, pendingSource } = photo;
  const settingsAction = {
    label: t('reports.form.photo.denied.action'),
    onPress: () => void photos.openPermissionSettings().catch(console.warn),
  };
  return (
    <FormField label={t('reports.form.photo.label')} hint={t('reports.form.photo.hint')}>
      {fileName === null ? (
        <View style={styles.buttons}>
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`reports.form.photo.${source}`)}
              icon={icon}
              variant="secondary"
              isBusy={source === pendingSource}
              isDisabled={pendingSource !== null && source !== pendingSource}
              onPress={() => photo.pickPhoto(source)}
              style={styles.button}
            />
          ))}
        </View>
      ) : (
        <Card style={styles.preview}>
          <PhotoThumbnail fileName={fileName} />
          <View style={styles.previewTexts}>
            <AppText variant="label">{t('reports.form.photo.attached')}</AppText>
            <AppText variant="caption">{t('reports.form.photo.privacy')}</AppText>
          </View>
          <IconButton
            icon="trash-outline"
            label={t('reports.form.photo.remove')}
            onPress={photo.removePhoto}
          />
        </Card>
      )}
      {failure && (
        <Banner
          tone={colors.caution}
          icon="camera-off"
          title={t(`reports.form.photo.${failure}.title`)}
          message={t(`reports.form.photo.${failure}.message`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 8 },
  preview: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  previewTexts: { flex: 1, gap: 2, marginLeft: 12 },
});
