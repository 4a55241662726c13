import type { Crop, Level } from '@rugiada/contract';

/** A colour pair with a contrast ratio of at least 4.5. */
export interface Tone {
  foreground: string;
  background: string;
}

export interface Palette {
  isDark: boolean;
  primary: string;
  onPrimary: string;
  /** For artwork and progress bars. Its contrast on white is too low for text. */
  accent: string;
  background: string;
  surface: string;
  border: string;
  /** Outline of an unselected control. */
  controlOutline: string;
  text: string;
  textSecondary: string;
  textCaption: string;
  backdrop: string;
  info: Tone;
  success: Tone;
  caution: Tone;
  warning: Tone;
  danger: Tone;
  /** Missing data and inactive items. */
  neutral: Tone;
  crop: Record<Crop, Tone>;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  primary: '#182d49',
  onPrimary: '#ffffff',
  accent: '#e9ad14',
  background: '#f8fafc',
  surface: '#ffffff',
  border: '#e5e7eb',
  controlOutline: '#8b93a1',
  text: '#121212',
  textSecondary: '#374151',
  textCaption: '#636b78',
  backdrop: 'rgba(11, 18, 30, 0.55)',
  info: { foreground: '#182d49', background: '#e8edf3' },
  success: { foreground: '#065f46', background: '#d1fae5' },
  caution: { foreground: '#92400e', background: '#fef3c7' },
  warning: { foreground: '#9a3412', background: '#ffedd5' },
  danger: { foreground: '#991b1b', background: '#fee2e2' },
  neutral: { foreground: '#5b6370', background: '#f1f3f5' },
  crop: {
    vine: { foreground: '#6d3a8f', background: '#f1e8f8' },
    olive: { foreground: '#55702a', background: '#edf3dc' },
    garden: { foreground: '#b45309', background: '#fef3c7' },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  primary: '#4a9eda',
  onPrimary: '#0b121e',
  accent: '#e9ad14',
  background: '#0b121e',
  surface: '#111925',
  border: '#263548',
  controlOutline: '#64788f',
  text: '#f1f5f9',
  textSecondary: '#c8d8e8',
  textCaption: '#abbfcd',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  info: { foreground: '#7dbbe8', background: '#1a3352' },
  success: { foreground: '#6ee7b7', background: '#062a1a' },
  caution: { foreground: '#fcd34d', background: '#2d2600' },
  warning: { foreground: '#fdba74', background: '#2d1a00' },
  danger: { foreground: '#fca5a5', background: '#3a1212' },
  neutral: { foreground: '#abbfcd', background: '#1c2736' },
  crop: {
    vine: { foreground: '#c9a4e8', background: '#2c1f3d' },
    olive: { foreground: '#b5cf7c', background: '#222d12' },
    garden: { foreground: '#f0c04a', background: '#2d2200' },
  },
};

/** The logo, the landscape and the text drawn over them, identical in both themes. */
export const BRAND_COLORS = {
  navy: '#182d49',
  darkNavy: '#0f1f35',
  gold: '#e9ad14',
  lightGold: '#f0c04a',
  sky: '#4a9eda',
  mountain: '#27456d',
  hill: '#345a8a',
  oliveTree: '#7fa58c',
  text: '#ffffff',
  textSecondary: '#c8d8e8',
} as const;

/** Solid fills for bars and chart bands, identical in both themes. */
export const LEVEL_COLORS: Record<Level, string> = {
  0: '#10b981',
  1: '#f59e0b',
  2: '#f97316',
  3: '#dc2626',
};

/** `level` is null for missing data. */
export function getLevelChipTone(colors: Palette, level: Level | null): Tone {
  const tonesByLevel: Record<Level, Tone> = {
    0: colors.success,
    1: colors.caution,
    2: { foreground: '#2a1200', background: LEVEL_COLORS[2] },
    3: { foreground: '#ffffff', background: LEVEL_COLORS[3] },
  };
  return level === null ? colors.neutral : tonesByLevel[level];
}

/** `level` is null for missing data. */
export function getLevelBannerTone(colors: Palette, level: Level | null): Tone {
  const tonesByLevel = [colors.success, colors.caution, colors.warning, colors.danger] as const;
  return level === null ? colors.neutral : tonesByLevel[level];
}
