import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Palette } from '@/theme/colors';

import { getMapHtml } from './mapAssets';
import { type MapDocumentOptions, useMapDocument } from './useMapDocument';
import { ZoomControl } from './ZoomControl';

export function MapViewport(props: MapDocumentOptions): ReactElement {
  const { t } = useTranslation();
  const { WebDocumentView } = useServices();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { documentRef, isLoading, canZoomIn, canZoomOut, sendCommand, handleMessage } =
    useMapDocument(props);

  return (
    <View style={styles.fill}>
      {/* One element for screen readers, which would otherwise step through every place name. */}
      <View accessible role="img" aria-label={t('map.description')} style={styles.fill}>
        <View aria-hidden style={styles.fill}>
          <WebDocumentView
            ref={documentRef}
            html={getMapHtml()}
            onMessage={handleMessage}
            onFailure={props.onFailure}
          />
        </View>
      </View>
      {isLoading ? (
        <View style={[StyleSheet.absoluteFill, styles.loadingOverlay]}>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <AppText>{t('map.loading')}</AppText>
        </View>
      ) : (
        <ZoomControl
          canZoomIn={canZoomIn}
          canZoomOut={canZoomOut}
          onZoom={type => sendCommand({ type })}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    loadingOverlay: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
      backgroundColor: colors.background,
    },
  });
