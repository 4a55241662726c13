import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_PALETTE, getLevelChipTone, LIGHT_PALETTE } from '@/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_, colors) => {
  const { info, success, caution, warning, danger, neutral, crop } = colors;
  const tones = {
    info,
    success,
    caution,
    warning,
    danger,
    neutral,
    ...crop,
    high: getLevelChipTone(colors, 2),
    veryHigh: getLevelChipTone(colors, 3),
  };

  it.each(Object.entries(tones))('meets WCAG AA in the %s tone', (_name, tone) => {
    expect(getContrastRatio(tone.foreground, tone.background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO
    );
  });

  it.each(['text', 'textSecondary', 'textCaption', 'primary'])(
    'meets WCAG AA with %s on the background',
    name => {
      expect(getContrastRatio(colors[name], colors.background)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO
      );
    }
  );
});
