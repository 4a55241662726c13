import { divIcon, DomUtil, type Map as LeafletMap, marker, type Marker } from 'leaflet';

import { LABEL_LINE_HEIGHT, LABEL_OFFSET_PX, LABEL_STYLES, type PlacedLabel } from '../labelStyles';

/** Substituted by the bundler. */
declare const PLACED_LABELS: PlacedLabel[];

/** Labels this far outside the viewport, as a ratio of its size, are ready for the next drag. */
const VIEWPORT_PADDING_RATIO = 0.6;

/** For a `direction` of -1, 0 or 1, puts the text before, across or after the position on one axis. */
function formatTranslation(direction: number): string {
  return `calc(${(direction - 1) * 50}% + ${direction * LABEL_OFFSET_PX}px)`;
}

function createLabel(label: PlacedLabel): { labelMarker: Marker; minZoom: number } {
  const [text, kind, lat, lon, minZoom, directionX, directionY] = label;
  const { fontSizePx, symbolSizePx } = LABEL_STYLES[kind];

  const element = DomUtil.create('div', `label ${kind}`);
  DomUtil.create('div', 'symbol', element).style.fontSize = `${symbolSizePx}px`;
  const textElement = DomUtil.create('div', 'name', element);
  textElement.textContent = text;
  textElement.style.fontSize = `${fontSizePx}px`;
  textElement.style.lineHeight = `${LABEL_LINE_HEIGHT}`;
  textElement.style.transform = `translate(${formatTranslation(directionX)}, ${formatTranslation(directionY)})`;

  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  const options = { icon, interactive: false, keyboard: false, pane: 'overlayPane' };
  return { labelMarker: marker([lat, lon], options), minZoom };
}

/** Keeps only the labels of the current zoom and surroundings in the DOM. */
export function addLabels(map: LeafletMap): void {
  const labels = PLACED_LABELS.map(createLabel);

  function updateVisibleLabels(): void {
    const bounds = map.getBounds().pad(VIEWPORT_PADDING_RATIO);
    for (const { labelMarker, minZoom } of labels) {
      const isVisible = map.getZoom() >= minZoom && bounds.contains(labelMarker.getLatLng());
      if (isVisible) labelMarker.addTo(map);
      else labelMarker.remove();
    }
  }

  map.on('moveend', updateVisibleLabels);
  updateVisibleLabels();
}
