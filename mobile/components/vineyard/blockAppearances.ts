import type { PictogramName } from '@/components/ui/Pictogram';
import type { BlockStatus } from '@/utils/copper/table';

interface BlockAppearance {
  icon: PictogramName;
  toneName: 'success' | 'caution' | 'neutral';
}

export const BLOCK_APPEARANCES: Record<BlockStatus, BlockAppearance> = {
  good: { icon: 'check', toneName: 'success' },
  marginal: { icon: 'exclamation-thick', toneName: 'caution' },
  no: { icon: 'close', toneName: 'neutral' },
  unknown: { icon: 'minus', toneName: 'neutral' },
  ended: { icon: 'history', toneName: 'neutral' },
};

export const LIMITING_FACTOR_PICTOGRAMS = {
  rain: 'weather-pouring',
  wind: 'weather-windy',
  missing_data: 'minus',
} as const;
