import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, FeatureCollection, Geometry } from 'geojson';

interface FeatureProperties {
  /** The class of the OpenMapTiles schema, such as `wood`, `primary` or `hamlet`. */
  class?: string;
  name?: string;
  /** Present only on features inside the district. */
  istat_code?: string;
  elevation_m?: number;
}

export type MapFeature<G extends Geometry = Geometry> = Feature<G, FeatureProperties>;

export function readFeatures<G extends Geometry>(sourceName: string): MapFeature<G>[] {
  const dataDirectory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('REFERENCE_DATA_DIRECTORY must be set to the directory that contains map/');
  }
  const json = readFileSync(path.join(dataDirectory, 'map', `${sourceName}.geojson`), 'utf8');
  const collection: FeatureCollection<G, FeatureProperties> = JSON.parse(json);
  return collection.features;
}

export function hasClass(feature: MapFeature, classes: string[]): boolean {
  return classes.includes(feature.properties.class ?? '');
}
