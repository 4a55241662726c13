import type { GardenItem } from '@rugiada/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/metrics';

import { GardenCropIcon } from './GardenCropIcon';

/** The width of the longest word in a crop name. With less room, the accessory wraps. */
const MIN_NAME_WIDTH = 100;

interface GardenItemRowProps {
  item: GardenItem;
  /** Shown beside the crop's name. */
  accessory: ReactNode;
}

export function GardenItemRow({ item, accessory }: GardenItemRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { cropId, cropName, sowingMethod, frostClass, landrace, action } = item;
  const isLandraceVisible = landrace !== null && landrace !== cropName && action !== 'protect';
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.icon}>
        <GardenCropIcon cropId={cropId} size={32} />
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <AppText variant="row">{cropName}</AppText>
            <AppText variant="caption">
              {sowingMethod
                ? t(`crops.garden.sowingMethod.${sowingMethod}`)
                : t(`crops.garden.frostClass.${frostClass}`)}
            </AppText>
          </View>
          {accessory}
        </View>
        {isLandraceVisible && (
          <AppText variant="caption" color={colors.crop.garden.foreground}>
            {t('crops.garden.landrace', { landrace })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 12,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    icon: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 44,
      height: 44,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.crop.garden.background,
    },
    content: { flex: 1, justifyContent: 'center', gap: 2 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    texts: { flexGrow: 1, flexShrink: 1 },
  });
