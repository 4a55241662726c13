import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { FONTS } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { PictogramName } from './Pictogram';
import { RoundIcon } from './RoundIcon';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: PictogramName;
  label: string;
  value?: string;
}

export function RowContent({
  icon,
  label,
  value,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <RoundIcon name={icon} tone={colors.info} size={34} />}
      <View style={styles.texts}>
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
        {value !== undefined && <AppText variant="caption">{value}</AppText>}
      </View>
      {children}
    </View>
  );
}

/** A row that opens another screen or a sheet. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={compact([content.label, content.value]).join(', ')} onPress={onPress}>
      <RowContent {...content}>
        <Icon name="chevron-forward" size={18} color={colors.textCaption} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 54 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    marginLeft: 2,
    paddingVertical: 8,
  },
  label: { fontFamily: FONTS.medium },
});
