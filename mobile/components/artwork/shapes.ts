/** The attributes of one SVG path. A drawing is an array of shapes in painting order. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export type Point = readonly [x: number, y: number];

export function fillPath(color: string, pathData: string): Shape {
  return { d: pathData, fill: color };
}

export function addOutline(color: string, strokeWidth: number, shape: Shape): Shape {
  return { ...shape, stroke: color, strokeWidth };
}

export function strokePath(color: string, strokeWidth: number, pathData: string): Shape {
  return addOutline(color, strokeWidth, fillPath('none', pathData));
}

export function formatEllipsePath([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function fillEllipse(color: string, center: Point, radiusX: number, radiusY: number): Shape {
  return fillPath(color, formatEllipsePath(center, radiusX, radiusY));
}

/** `points` has the syntax of the SVG `points` attribute: "x,y x,y". */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map(point => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
}

/** `centers` has the syntax of `parsePoints`. */
export function fillCircles(color: string, radius: number, centers: string): Shape {
  const circlePaths = parsePoints(centers).map(center => formatEllipsePath(center, radius, radius));
  return fillPath(color, circlePaths.join(''));
}

/** Applies the SVG `transform` after any transform that a shape already has. */
export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map(shape => ({
    ...shape,
    transform: `${transform} ${shape.transform ?? ''}`.trim(),
  }));
}

/** Returns one copy of `shapes` for each of the SVG `transforms`. */
export function repeatShapes(transforms: string[], shapes: Shape[]): Shape[] {
  return transforms.flatMap(transform => transformShapes(transform, shapes));
}

export function applyOpacity(opacity: number, shape: Shape): Shape {
  return { ...shape, opacity };
}
