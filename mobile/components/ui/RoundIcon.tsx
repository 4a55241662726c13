import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

import { Pictogram, type PictogramName } from './Pictogram';

interface RoundIconProps {
  name: PictogramName;
  tone: Tone;
  size?: number;
}

const PICTOGRAM_SIZE_RATIO = 0.56;

export function RoundIcon({ name, tone, size = 44 }: RoundIconProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tone.background }]}>
      <Pictogram
        name={name}
        color={tone.foreground}
        size={Math.round(size * PICTOGRAM_SIZE_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
