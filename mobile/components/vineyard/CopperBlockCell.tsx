import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/ui/CellText';
import { Pictogram, type PictogramName } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { useColors, useStyles } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Palette } from '@/theme/colors';
import {
  type CopperBlock,
  formatBlockTime,
  formatWindowValues,
  getBlockWarning,
  roundGustKmh,
} from '@/utils/copper/table';
import { type Formatters, MISSING_VALUE_TEXT } from '@/utils/formatters';

import { BLOCK_APPEARANCES, LIMITING_FACTOR_PICTOGRAMS } from './blockAppearances';

interface CopperBlockCellProps {
  block: CopperBlock;
  isSelected: boolean;
  onPress: () => void;
}

const CELL_RADIUS = 10;

function getCellIcon({ status, window }: CopperBlock): PictogramName {
  return status === 'no' && window?.limitingFactor
    ? LIMITING_FACTOR_PICTOGRAMS[window.limitingFactor]
    : BLOCK_APPEARANCES[status].icon;
}

/** A cell has no room for a decimal, and light rain must not be rounded to 0 mm. */
function formatCellRain(rainMm: number | null, { formatRain }: Formatters): string {
  if (rainMm === null) return MISSING_VALUE_TEXT;
  return rainMm > 0 && rainMm < 1 ? `<${formatRain(1)}` : formatRain(Math.round(rainMm));
}

function CellContent({ block, color }: { block: CopperBlock; color: string }): ReactElement {
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { status, window } = block;
  if (!window || status === 'unknown' || status === 'ended') {
    return <Pictogram name={getCellIcon(block)} size={18} color={color} />;
  }
  return (
    <>
      <View style={styles.gusts}>
        <Pictogram name={getCellIcon(block)} size={14} color={color} />
        <CellText variant="tag" color={color}>
          {roundGustKmh(window) ?? MISSING_VALUE_TEXT}
        </CellText>
      </View>
      <CellText color={color}>{formatCellRain(window.rainMm, formatters)}</CellText>
    </>
  );
}

export function CopperBlockCell({
  block,
  isSelected,
  onPress,
}: CopperBlockCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const tone = colors[BLOCK_APPEARANCES[block.status].toneName];
  const hasWarning = getBlockWarning(block) !== null;
  const labelParts = [
    upperFirst(formatBlockTime(block, t, formatters)),
    t(`crops.copper.status.${block.status}`),
    block.window && formatWindowValues(block.window, t, formatters),
    hasWarning && t('crops.copper.hasWarning'),
  ];

  return (
    <Touchable
      aria-label={compact(labelParts).join('. ')}
      aria-expanded={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          block.status === 'ended' ? styles.endedCell : { backgroundColor: tone.background },
        ]}
      >
        <CellContent block={block} color={tone.foreground} />
      </View>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionOutline]} />}
      {hasWarning && (
        <View style={styles.warningMarker}>
          <Pictogram name="circle" size={8} color={colors.warning.foreground} />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    target: { flex: 1, padding: 2 },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 48,
      borderRadius: CELL_RADIUS,
    },
    endedCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlOutline },
    selectionOutline: {
      borderWidth: 2,
      borderRadius: CELL_RADIUS + 2,
      borderColor: colors.primary,
    },
    gusts: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    warningMarker: { position: 'absolute', top: 2, right: 2 },
  });
