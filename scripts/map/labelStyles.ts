/** `symbolSizePx` is the width of the dot or triangle at the position. */
export const LABEL_STYLES = {
  city: { minZoom: 9, fontSizePx: 17, symbolSizePx: 11 },
  municipality: { minZoom: 9, fontSizePx: 14, symbolSizePx: 8 },
  outsideCity: { minZoom: 9, fontSizePx: 14, symbolSizePx: 8 },
  outsideTown: { minZoom: 10, fontSizePx: 13, symbolSizePx: 6 },
  river: { minZoom: 11, fontSizePx: 13, symbolSizePx: 0 },
  hamlet: { minZoom: 12, fontSizePx: 13, symbolSizePx: 6 },
  peak: { minZoom: 12, fontSizePx: 12, symbolSizePx: 9 },
};

export const LABEL_LINE_HEIGHT = 1.15;

/** Distance from the position to the nearest edge of the text. */
export const LABEL_OFFSET_PX = 6;

export type LabelKind = keyof typeof LABEL_STYLES;

/** A tuple, because property names would double the size of the generated file. */
export type PlacedLabel = [
  text: string,
  kind: LabelKind,
  lat: number,
  lon: number,
  minZoom: number,
  directionX: number,
  directionY: number,
];
