export interface LayerStyle {
  sourceName: string;
  /** Omitted to draw every feature of the source. */
  classes?: string[];
  /** #rrggbbaa */
  color: string;
  /** Omitted for a filled area. A line without an overview width is hidden there. */
  lineWidthPx?: { overview?: number; detail: number };
  dashPatternPx?: number[];
  isShownOutsideDistrict?: boolean;
}

const LOCAL_ROAD_COLOR = '#8794a580';
const MAIN_ROAD_COLOR = '#e9ad14b8';
const WATER_COLOR = '#4a9edab3';

/**
 * In drawing order. Bare land is transparent and the other colours are translucent mid-tones, so
 * one set of tiles serves the light and the dark background.
 */
export const BASE_LAYER_STYLES: LayerStyle[] = [
  { sourceName: 'landcover', classes: ['wood'], color: '#5aa05542' },
  { sourceName: 'landcover', classes: ['orchard'], color: '#a3bd4a38' },
  { sourceName: 'landcover', classes: ['vineyard'], color: '#a675d12e' },
  { sourceName: 'landcover', classes: ['built_up'], color: '#b39b8240' },
  {
    sourceName: 'municipality-boundaries',
    color: '#9a6fc099',
    lineWidthPx: { detail: 1 },
    dashPatternPx: [6, 5],
  },
  { sourceName: 'streams', color: WATER_COLOR, lineWidthPx: { detail: 0.8 } },
  {
    sourceName: 'rivers',
    color: WATER_COLOR,
    lineWidthPx: { overview: 1.4, detail: 2.4 },
    isShownOutsideDistrict: true,
  },
  { sourceName: 'lakes', color: WATER_COLOR, isShownOutsideDistrict: true },
  { sourceName: 'sea', color: WATER_COLOR, isShownOutsideDistrict: true },
  {
    sourceName: 'roads-local',
    classes: ['minor'],
    color: LOCAL_ROAD_COLOR,
    lineWidthPx: { detail: 0.8 },
  },
  {
    sourceName: 'roads-local',
    classes: ['tertiary'],
    color: LOCAL_ROAD_COLOR,
    lineWidthPx: { overview: 0.5, detail: 1.6 },
  },
  {
    sourceName: 'railways',
    classes: ['rail'],
    color: '#8794a5b8',
    lineWidthPx: { detail: 1.6 },
    dashPatternPx: [7, 4],
  },
  {
    sourceName: 'roads-main',
    classes: ['secondary'],
    color: '#8794a5b8',
    lineWidthPx: { overview: 0.8, detail: 2 },
  },
  {
    sourceName: 'roads-main',
    classes: ['primary'],
    color: MAIN_ROAD_COLOR,
    lineWidthPx: { overview: 1.2, detail: 2.4 },
    isShownOutsideDistrict: true,
  },
  {
    sourceName: 'roads-main',
    classes: ['trunk', 'motorway'],
    color: MAIN_ROAD_COLOR,
    lineWidthPx: { overview: 2.2, detail: 3.8 },
    isShownOutsideDistrict: true,
  },
];

export const OUTSIDE_DISTRICT_STYLE = { landColor: '#7d8a9c2b', featureOpacity: 0.55 };

export const DISTRICT_BOUNDARY_STYLE: LayerStyle = {
  sourceName: 'district-boundary',
  color: '#4f75a3ff',
  lineWidthPx: { overview: 2, detail: 2.8 },
  isShownOutsideDistrict: true,
};
