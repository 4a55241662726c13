import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodAction {
  label: string;
  onPress: () => void;
}

interface PeriodSelectorProps {
  title: string;
  caption?: string;
  /** Undefined in the first period. */
  previousAction: PeriodAction | undefined;
  /** Undefined in the last period. */
  nextAction: PeriodAction | undefined;
}

/** The name of a day or month between buttons that select the adjacent ones. */
export function PeriodSelector({
  title,
  caption,
  previousAction,
  nextAction,
}: PeriodSelectorProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        {previousAction && <IconButton icon="chevron-back" isTinted {...previousAction} />}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="title" role="heading" style={styles.text}>
          {title}
        </AppText>
        {caption !== undefined && <AppText style={styles.text}>{caption}</AppText>}
      </View>
      <View style={styles.button}>
        {nextAction && <IconButton icon="chevron-forward" isTinted {...nextAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  button: { width: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
  text: { textAlign: 'center' },
});
