import { loadLayer } from './layers';
import { BASE_LAYER_STYLES, DISTRICT_BOUNDARY_STYLE } from './layerStyles';
import { listTiles } from './projection';
import { renderTile } from './renderTile';
import { DETAIL_ZOOM, getTileKey, OVERVIEW_ZOOM } from './tileGrid';

/** Returns base64 WebP images by tile key. */
export async function generateTiles(): Promise<Record<string, string>> {
  const baseLayers = BASE_LAYER_STYLES.map(loadLayer);
  const districtBoundary = loadLayer(DISTRICT_BOUNDARY_STYLE);
  const imagesByKey: Record<string, string> = {};
  for (const tile of [OVERVIEW_ZOOM, DETAIL_ZOOM].flatMap(listTiles)) {
    const image = await renderTile(tile, baseLayers, districtBoundary);
    imagesByKey[getTileKey(tile)] = image.toString('base64');
  }
  return imagesByKey;
}
