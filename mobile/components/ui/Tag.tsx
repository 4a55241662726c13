import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: ReactNode;
}

/** A non-interactive pill that shows a status. */
export function Tag({ label, tone, icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: tone.background }]}>
      {icon}
      <AppText variant="tag" color={tone.foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
});
