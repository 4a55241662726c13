import { readFileSync } from 'node:fs';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import subsetFont from 'subset-font';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const LABEL_CHARACTERS = `${String.fromCharCode(...range(0x20, 0x7f))}àèéìòùÀÈÉÌÒÙ’`;

GlobalFonts.registerFromPath(FONT_PATH, 'Inter');
const context = createCanvas(1, 1).getContext('2d');

export function measureTextWidthPx(text: string, fontSizePx: number): number {
  context.font = `${fontSizePx}px Inter`;
  return context.measureText(text).width;
}

export function createLabelFontWoff2(): Promise<Buffer> {
  return subsetFont(readFileSync(FONT_PATH), LABEL_CHARACTERS, { targetFormat: 'woff2' });
}
