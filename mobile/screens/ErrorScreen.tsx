import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView>
        <EmptyView
          icon="alert-circle-outline"
          title={t('common.error.title')}
          message={t('common.error.message')}
        >
          <Button label={t('common.error.restart')} icon="refresh" onPress={resetErrorBoundary} />
        </EmptyView>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
