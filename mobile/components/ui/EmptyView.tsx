import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/artwork/Landscape';
import { BRAND_COLORS } from '@/theme/colors';

import { AppText } from './AppText';
import { Pictogram, type PictogramName } from './Pictogram';

interface EmptyViewProps extends PropsWithChildren {
  icon: PictogramName;
  title: string;
  message: string;
}

const ILLUSTRATION_SIZE = 168;

/** An illustrated empty or error state. `children` holds its action. */
export function EmptyView({ icon, title, message, children }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Landscape style={styles.landscape} />
        <View style={styles.icon}>
          <Pictogram name={icon} size={46} color={BRAND_COLORS.textSecondary} />
        </View>
      </View>
      <AppText variant="headline" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText style={styles.text}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: 10,
    overflow: 'hidden',
    borderRadius: ILLUSTRATION_SIZE / 2,
    backgroundColor: BRAND_COLORS.navy,
  },
  landscape: { position: 'absolute', right: -48, bottom: 0, width: 390 },
  icon: { position: 'absolute', top: 28, left: 36 },
  text: { textAlign: 'center' },
});
