import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/contexts/PaletteContext';

export function LocationLabel({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Icon name="location-sharp" size={16} color={colors.textCaption} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  text: { flex: 1 },
});
