import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

interface MapErrorViewProps {
  onRetry: () => void;
  onChooseTown: () => void;
}

export function MapErrorView({ onRetry, onChooseTown }: MapErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyView
        icon="map-marker-off"
        title={t('map.error.title')}
        message={t('map.error.message')}
      >
        <View style={styles.actions}>
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
          <Button
            label={t('setup.location.chooseTown')}
            icon="list"
            variant="secondary"
            onPress={onChooseTown}
          />
        </View>
      </EmptyView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
});
