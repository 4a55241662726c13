import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';

interface ButtonPairProps {
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Applies to the confirm button. */
  isBusy?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

/** The two buttons that end a dialog or a form. They stack when the labels do not fit one row. */
export function ButtonPair({
  cancelLabel,
  confirmLabel,
  isDestructive = false,
  isBusy,
  onCancel,
  onConfirm,
}: ButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={styles.button} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
