// The `require` calls are inside the functions so that app start-up does not evaluate 3 MB of JSON.

export function getMapHtml(): string {
  const mapDocument: { html: string } = require('@/assets/map/document.json');
  return mapDocument.html;
}

/** Returns null for a tile outside the map bounds. */
export function getTileImageUrl(tileKey: string): string | null {
  const base64ImagesByKey: Record<string, string> = require('@/assets/map/tiles.json');
  const base64Image = base64ImagesByKey[tileKey];
  return base64Image ? `data:image/webp;base64,${base64Image}` : null;
}
