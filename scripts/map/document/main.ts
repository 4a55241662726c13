import type { Position } from '@rugiada/contract';
import { once } from 'es-toolkit';
import { control, latLngBounds, Map as LeafletMap } from 'leaflet';

import { MAP_BOUNDS } from '@/components/map/mapBounds';
import type { MapColors } from '@/components/map/mapMessages';

import { DETAIL_ZOOM, MAX_ZOOM, MIN_ZOOM } from '../tileGrid';

import { addCommandListener, sendEvent } from './bridge';
import { addLabels } from './labels';
import { addPin } from './pin';
import { createTileLayer } from './tileLayer';

const BOUNDS = latLngBounds(
  [MAP_BOUNDS.south, MAP_BOUNDS.west],
  [MAP_BOUNDS.north, MAP_BOUNDS.east]
);

/** West of the middle of the map, so that a narrow viewport starts on most of the district's towns. */
const OVERVIEW_CENTER = { lat: 41.1, lng: 14.86 };

/** Skips a height of 0, which the view has before its first layout and while it is hidden. */
function addLayoutListener(listener: () => void): void {
  new ResizeObserver(() => {
    if (document.body.clientHeight > 0) listener();
  }).observe(document.body);
}

function applyColors(colors: MapColors): void {
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

/** Returns the fractional zoom at which the map exactly fills the viewport. */
function calculateCoverZoom(map: LeafletMap): number {
  const mapSize = map
    .project(BOUNDS.getSouthEast(), MIN_ZOOM)
    .subtract(map.project(BOUNDS.getNorthWest(), MIN_ZOOM));
  const scale = map.getSize().unscaleBy(mapSize);
  return MIN_ZOOM + Math.log2(Math.max(scale.x, scale.y, 1));
}

function createMap(pinPosition: Position | null): LeafletMap {
  const map = new LeafletMap('map', {
    maxBounds: BOUNDS,
    maxBoundsViscosity: 1,
    maxZoom: MAX_ZOOM,
    bounceAtZoomLimits: false,
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
  });
  map.setMinZoom(calculateCoverZoom(map));
  if (pinPosition) map.setView([pinPosition.lat, pinPosition.lon], DETAIL_ZOOM);
  else map.setView(OVERVIEW_CENTER, MIN_ZOOM);

  // Leaflet's own handler keeps the centre, which shifts the map when the card below it grows.
  addLayoutListener(() => map.invalidateSize({ pan: false }));
  return map;
}

function connectZoomButtons(map: LeafletMap): void {
  function sendZoomState(): void {
    sendEvent({
      type: 'zoomChanged',
      canZoomIn: map.getZoom() < map.getMaxZoom(),
      canZoomOut: map.getZoom() > map.getMinZoom(),
    });
  }
  addCommandListener('zoomIn', () => map.setZoom(Math.floor(map.getZoom()) + 1));
  addCommandListener('zoomOut', () => map.zoomOut());
  map.on('zoomend', sendZoomState);
  sendZoomState();
}

addCommandListener('setColors', ({ colors }) => applyColors(colors));

addCommandListener('initialize', ({ colors, pinPosition }) => {
  applyColors(colors);
  const map = createMap(pinPosition);
  createTileLayer(BOUNDS)
    .once('load', () => sendEvent({ type: 'tilesLoaded' }))
    .addTo(map);
  control.scale({ imperial: false }).addTo(map);
  addLabels(map);
  addPin(map, pinPosition);
  connectZoomButtons(map);
});

addLayoutListener(once(() => sendEvent({ type: 'documentLoaded' })));
