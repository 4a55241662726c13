import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/colors';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={BRAND_COLORS.navy} />
      <Path
        d="M24 7C29 14 36 21 36 29a12 12 0 0 1-24 0C12 21 19 14 24 7Z"
        fill={BRAND_COLORS.gold}
      />
      <Path
        d="M24 41V20M24 28l5-4.5M24 35l7-6M24 31.5l-6-5"
        fill="none"
        stroke={BRAND_COLORS.navy}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
