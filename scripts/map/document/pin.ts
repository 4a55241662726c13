import type { Position } from '@rugiada/contract';
import { divIcon, type Map as LeafletMap, marker } from 'leaflet';

import { DETAIL_ZOOM, OVERVIEW_ZOOM } from '../tileGrid';

import { sendEvent } from './bridge';

const PIN_WIDTH_PX = 44;
const PIN_HEIGHT_PX = 54;

/** Keeps the pin clear of the zoom buttons and the scale bar. */
const EDGE_PADDING_PX = 84;

const PIN_ICON = divIcon({
  className: 'pin',
  iconSize: [PIN_WIDTH_PX, PIN_HEIGHT_PX],
  iconAnchor: [PIN_WIDTH_PX / 2, PIN_HEIGHT_PX],
  html: `<svg viewBox="0 0 44 54">
    <path d="M22 53C17 42 4 34 4 20a18 18 0 0 1 36 0c0 14-13 22-18 33Z" />
    <circle cx="22" cy="20" r="7" />
  </svg>`,
});

export function addPin(map: LeafletMap, initialPosition: Position | null): void {
  const pin = marker(map.getCenter(), { icon: PIN_ICON, draggable: true, keyboard: false });
  if (initialPosition) pin.setLatLng([initialPosition.lat, initialPosition.lon]).addTo(map);

  function panToPin(): void {
    if (!map.hasLayer(pin)) return;
    map.panInside(pin.getLatLng(), { padding: [EDGE_PADDING_PX, EDGE_PADDING_PX] });
  }

  function sendPosition(): void {
    const { lat, lng } = pin.getLatLng();
    sendEvent({ type: 'pinMoved', position: { lat, lon: lng } });
  }

  map.on('click', ({ latlng }) => {
    pin.setLatLng(latlng).addTo(map);
    sendPosition();
    // In the overview a fingertip covers several kilometres.
    if (map.getZoom() <= OVERVIEW_ZOOM) {
      map.once('zoomend', panToPin).setZoomAround(latlng, DETAIL_ZOOM);
    } else {
      panToPin();
    }
  });
  map.on('resize', panToPin);
  pin.on('dragend', sendPosition).on('dragend', panToPin);
}
