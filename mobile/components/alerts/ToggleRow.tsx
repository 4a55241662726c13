import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/ui/ListRow';
import type { PictogramName } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import { BRAND_COLORS } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

interface ToggleRowProps {
  icon: PictogramName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_MAX_OFFSET = 20;
const TRACK_PADDING = 3;
const ANIMATION_DURATION_MS = 120;

/** A row that is one switch, so that its whole width is the touch target. */
export function ToggleRow({ icon, label, isOn, onChange }: ToggleRowProps): ReactElement {
  const colors = useColors();
  const thumbOffset = isOn ? THUMB_MAX_OFFSET : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, translateX]);

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent icon={icon} label={label}>
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlOutline }]}
        >
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_MAX_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: PILL_RADIUS,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: PILL_RADIUS,
    backgroundColor: BRAND_COLORS.text,
  },
});
