import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Renders nothing if the file is missing. */
export function PhotoThumbnail({ fileName }: { fileName: string }): ReactElement | null {
  const { t } = useTranslation();
  const uri = useServices().photos.findPhotoUri(fileName);
  if (uri === null) return null;
  return (
    <Image
      accessible
      role="img"
      aria-label={t('reports.form.photo.attached')}
      source={{ uri }}
      resizeMethod="resize"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: 10 },
});
