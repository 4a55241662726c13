import type { Geometry, Position as GeoJsonPosition } from 'geojson';
import RBush, { type BBox } from 'rbush';

import type { LayerStyle } from './layerStyles';
import { getBoundingBox, projectPosition, type WorldPoint } from './projection';
import { hasClass, readFeatures } from './sourceData';

/** One line, or the rings of one polygon. */
export interface Shape extends BBox {
  paths: WorldPoint[][];
}

export interface Layer {
  style: LayerStyle;
  shapeIndex: RBush<Shape>;
}

function createShape(positionLists: GeoJsonPosition[][]): Shape {
  const paths = positionLists.map(positions => positions.map(projectPosition));
  return { paths, ...getBoundingBox(paths.flat()) };
}

function createShapes(geometry: Geometry): Shape[] {
  switch (geometry.type) {
    case 'MultiLineString':
      return geometry.coordinates.map(line => createShape([line]));
    case 'Polygon':
      return [createShape(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(createShape);
    default:
      throw new Error(
        `geometry.type must be MultiLineString, Polygon or MultiPolygon, received ${geometry.type}`
      );
  }
}

export function loadShapeIndex(sourceName: string, classes?: string[]): RBush<Shape> {
  const shapes = readFeatures(sourceName)
    .filter(feature => !classes || hasClass(feature, classes))
    .flatMap(feature => createShapes(feature.geometry));
  return new RBush<Shape>().load(shapes);
}

export function loadLayer(style: LayerStyle): Layer {
  return { style, shapeIndex: loadShapeIndex(style.sourceName, style.classes) };
}
