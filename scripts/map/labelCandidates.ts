import { isInDistrict, MUNICIPALITIES, type Position } from '@rugiada/contract';
import { orderBy, sortBy, upperFirst } from 'es-toolkit';
import type { MultiLineString, Point, Position as GeoJsonPosition } from 'geojson';

import type { LabelKind } from './labelStyles';
import { loadShapeIndex } from './layers';
import type { LabelCandidate } from './placeLabels';
import { projectPosition } from './projection';
import { hasClass, readFeatures, type MapFeature } from './sourceData';

const PROVINCE_CAPITALS = ['Benevento', 'Avellino'];

/** In descending priority. */
const HAMLET_CLASSES = [
  'village',
  'hamlet',
  'suburb',
  'quarter',
  'neighbourhood',
  'locality',
  'isolated_dwelling',
];

/** Longer names in the source are descriptions. */
const MAX_NAME_LENGTH = 30;

/** About 1 km, in the units of WorldPoint. */
const TOWN_RADIUS = 0.00003;

const RIVER_LABEL_INTERVAL_VERTICES = 100;

function createCandidate(
  kind: LabelKind,
  name: string,
  [lon = NaN, lat = NaN]: GeoJsonPosition
): LabelCandidate {
  return { kind, name: upperFirst(name), lat, lon };
}

function createPointCandidates(kind: LabelKind, features: MapFeature<Point>[]): LabelCandidate[] {
  return features.flatMap(({ properties: { name }, geometry }) =>
    name && name.length <= MAX_NAME_LENGTH ? createCandidate(kind, name, geometry.coordinates) : []
  );
}

/** The data has no population, so the number of streets around the centre ranks the towns. */
function listMunicipalities(): LabelCandidate[] {
  const streetIndex = loadShapeIndex('roads-local');
  const countStreets = ({ lat, lon }: Position): number => {
    const { x, y } = projectPosition([lon, lat]);
    return streetIndex.search({
      minX: x - TOWN_RADIUS,
      minY: y - TOWN_RADIUS,
      maxX: x + TOWN_RADIUS,
      maxY: y + TOWN_RADIUS,
    }).length;
  };
  const candidates = MUNICIPALITIES.map(({ name, lat, lon }) =>
    createCandidate(PROVINCE_CAPITALS.includes(name) ? 'city' : 'municipality', name, [lon, lat])
  );
  return orderBy(candidates, [({ kind }) => kind === 'city', countStreets], ['desc', 'desc']);
}

function selectByClass(features: MapFeature<Point>[], classes: string[]): MapFeature<Point>[] {
  return classes.flatMap(className => features.filter(feature => hasClass(feature, [className])));
}

function listOutsideTowns(): LabelCandidate[] {
  const features = readFeatures<Point>('places').filter(({ properties }) => !properties.istat_code);
  return [
    ...createPointCandidates('outsideCity', selectByClass(features, ['city'])),
    ...createPointCandidates('outsideTown', selectByClass(features, ['town', 'village'])),
  ];
}

function listRivers(): LabelCandidate[] {
  return readFeatures<MultiLineString>('rivers')
    .flatMap(({ properties: { name }, geometry }) =>
      geometry.coordinates
        .flat()
        .filter((_, index) => (index + 1) % RIVER_LABEL_INTERVAL_VERTICES === 0)
        .flatMap(position => (name ? createCandidate('river', name, position) : []))
    )
    .filter(isInDistrict);
}

function listHamlets(): LabelCandidate[] {
  const municipalityNames = new Set(MUNICIPALITIES.map(({ name }) => name));
  const features = readFeatures<Point>('places').filter(
    ({ properties }) => properties.istat_code && !municipalityNames.has(properties.name ?? '')
  );
  return createPointCandidates('hamlet', selectByClass(features, HAMLET_CLASSES));
}

function listPeaks(): LabelCandidate[] {
  const features = sortBy(readFeatures<Point>('peaks'), [
    ({ properties }) => -(properties.elevation_m ?? 0),
  ]);
  return createPointCandidates('peak', features).filter(isInDistrict);
}

/** Returns the names in descending priority. */
export function listLabelCandidates(): LabelCandidate[] {
  return [
    ...listMunicipalities(),
    ...listOutsideTowns(),
    ...listRivers(),
    ...listHamlets(),
    ...listPeaks(),
  ];
}
