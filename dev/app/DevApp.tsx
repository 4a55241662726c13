import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/createServices';
import { BRAND_COLORS } from '@/theme/colors';

import { createDevServices } from './createDevServices';

const MAX_PHONE_WIDTH = 440;

const servicesPromise = createDevServices();

export function DevApp(): ReactElement {
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);

  return (
    <View style={styles.window}>
      <View style={styles.phone}>{services && <App services={services} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: BRAND_COLORS.darkNavy },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
