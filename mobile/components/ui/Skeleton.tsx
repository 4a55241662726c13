import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { CARD_GAP, PILL_RADIUS } from '@/theme/metrics';

import { Card } from './Card';

interface SkeletonProps {
  /** One placeholder card per element, with that number of text lines. */
  lineCounts: readonly number[];
}

export function Skeleton({ lineCounts }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {lineCounts.map((lineCount, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <View style={styles.row}>
            <View style={[styles.shape, styles.icon]} />
            <View style={[styles.shape, styles.title]} />
          </View>
          {range(lineCount).map(lineIndex => (
            <View key={lineIndex} style={styles.row}>
              <View style={[styles.shape, styles.line]} />
              <View style={[styles.shape, styles.tag]} />
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    list: { gap: CARD_GAP },
    card: { gap: 20 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    shape: { borderRadius: PILL_RADIUS, backgroundColor: colors.neutral.background },
    icon: { width: 44, height: 44 },
    title: { width: '45%', height: 18 },
    line: { flex: 1, height: 14 },
    tag: { width: 76, height: 26, marginLeft: 24 },
  });
