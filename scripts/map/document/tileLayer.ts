import { memoize } from 'es-toolkit';
import { type Coords, type DoneCallback, DomUtil, GridLayer, type LatLngBounds } from 'leaflet';

import { DETAIL_ZOOM, getTileKey, listStoredTiles, OVERVIEW_ZOOM } from '../tileGrid';

import { addCommandListener, sendEvent } from './bridge';

const resolversByTileKey = new Map<string, (imageUrl: string | null) => void>();

/** The app sends tiles on request, which keeps the document small. */
const requestImageUrl = memoize(
  (tileKey: string) =>
    new Promise<string | null>(resolve => {
      resolversByTileKey.set(tileKey, resolve);
      sendEvent({ type: 'tileRequested', tileKey });
    })
);

async function appendStoredTile(container: HTMLElement, tileKey: string): Promise<void> {
  const element = DomUtil.create('div', 'stored-tile', container);
  const imageUrl = await requestImageUrl(tileKey);
  if (imageUrl) element.style.backgroundImage = `url(${imageUrl})`;
}

class BundledTileLayer extends GridLayer {
  protected override createTile(coordinates: Coords, done: DoneCallback): HTMLElement {
    const container = DomUtil.create('div', 'tile');
    const tileKeys = listStoredTiles(coordinates).map(getTileKey);
    container.style.gridTemplateColumns = `repeat(${Math.sqrt(tileKeys.length)}, 1fr)`;
    Promise.all(tileKeys.map(tileKey => appendStoredTile(container, tileKey))).then(
      () => done(undefined, container),
      done
    );
    return container;
  }
}

export function createTileLayer(bounds: LatLngBounds): GridLayer {
  addCommandListener('setTile', ({ tileKey, imageUrl }) =>
    resolversByTileKey.get(tileKey)?.(imageUrl)
  );
  return new BundledTileLayer({
    bounds,
    minNativeZoom: OVERVIEW_ZOOM,
    maxNativeZoom: DETAIL_ZOOM,
    // On phones Leaflet otherwise loads no tile until a drag ends.
    updateWhenIdle: false,
  });
}
