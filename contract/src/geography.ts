import haversineDistance from 'haversine-distance';

export interface Position {
  lat: number;
  lon: number;
}

/** Grid arithmetic uses integer hundredths of a degree, because 41.15 / 0.05 is below 823. */
const CELL_SIZE_HUNDREDTHS = 5;

/** Rounds to 2 decimal places, about 1 km. No finer position leaves the phone or is stored. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

function getCellEdgeHundredths(degrees: number): number {
  return Math.floor(Math.round(degrees * 100) / CELL_SIZE_HUNDREDTHS) * CELL_SIZE_HUNDREDTHS;
}

/** Returns the south-west corner of the cell in hundredths of a degree, such as `4125_1460`. */
export function getCellId({ lat, lon }: Position): string {
  return `${getCellEdgeHundredths(lat)}_${getCellEdgeHundredths(lon)}`;
}

export function getCellCenter(cellId: string): Position {
  const [southEdge, westEdge] = cellId.split('_');
  return {
    lat: (Number(southEdge) + CELL_SIZE_HUNDREDTHS / 2) / 100,
    lon: (Number(westEdge) + CELL_SIZE_HUNDREDTHS / 2) / 100,
  };
}

export function calculateDistanceKm(origin: Position, destination: Position): number {
  return haversineDistance(origin, destination) / 1000;
}
