import type { Position } from '@rugiada/contract';

/** The document reads each colour as a CSS custom property of the same name. */
export type MapColors = Record<
  'land' | 'text' | 'textSecondary' | 'textMuted' | 'water' | 'peak' | 'pin' | 'pinCenter',
  string
>;

/** Sent as JSON from the app to the map document. */
export type MapCommand =
  | { type: 'initialize'; colors: MapColors; pinPosition: Position | null }
  | { type: 'setColors'; colors: MapColors }
  | { type: 'setTile'; tileKey: string; imageUrl: string | null }
  | { type: 'zoomIn' }
  | { type: 'zoomOut' };

/** Sent as JSON from the map document to the app. */
export type MapEvent =
  | { type: 'documentLoaded' }
  | { type: 'tileRequested'; tileKey: string }
  | { type: 'tilesLoaded' }
  | { type: 'zoomChanged'; canZoomIn: boolean; canZoomOut: boolean }
  | { type: 'pinMoved'; position: Position };
