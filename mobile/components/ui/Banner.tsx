import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

import { AppText } from './AppText';
import { Pictogram, type PictogramName } from './Pictogram';
import { TextButton } from './TextButton';

interface BannerProps {
  tone: Tone;
  icon: PictogramName;
  /** A full sentence, which `message` continues on the same line. */
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tone.background },
        action && styles.bannerWithAction,
      ]}
    >
      <Pictogram name={icon} size={21} color={tone.foreground} />
      <View style={styles.content}>
        <AppText role="alert" color={tone.foreground}>
          <AppText color={tone.foreground} style={styles.title}>
            {title}
          </AppText>
          {message !== undefined && ` ${message}`}
        </AppText>
        {action && <TextButton {...action} color={tone.foreground} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
  },
  bannerWithAction: { paddingBottom: 2 },
  content: { flex: 1 },
  title: { fontFamily: FONTS.bold },
});
