import type { PestCode } from '@rugiada/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/artwork/Drawing';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/contexts/PaletteContext';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography';
import { getRiskCrop } from '@/utils/bulletin/risks';

import { PANEL_VIEW_BOX, type PanelSide, SYMPTOM_ILLUSTRATIONS } from './illustrations';

function IllustrationPanel({ code, side }: { code: PestCode; side: PanelSide }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const shapes = useMemo(() => SYMPTOM_ILLUSTRATIONS[code][side](), [code, side]);
  const caption = t(`symptoms.guides.${code}.panels.${side}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('symptoms.illustrationLabel', { caption })}
      style={styles.panel}
    >
      <View style={[styles.frame, { backgroundColor: colors.crop[getRiskCrop(code)].background }]}>
        <Drawing shapes={shapes} viewBox={PANEL_VIEW_BOX} width="100%" height="100%" />
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

export function SymptomIllustration({ code }: { code: PestCode }): ReactElement {
  return (
    <View style={styles.row}>
      <IllustrationPanel code={code} side="left" />
      <IllustrationPanel code={code} side="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  panel: { flex: 1, gap: 6 },
  frame: { aspectRatio: 1, padding: 6, borderRadius: CONTROL_RADIUS },
  caption: { textAlign: 'center' },
});
