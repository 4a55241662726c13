import type { Generated } from 'kysely';

import type { StationHour } from './readings';
import type { StationUpload } from './uploads/parseUpload';

export interface StationTables {
  stations: {
    id: Generated<number>;
    name: string;
    lat: number;
    lon: number;
    elevationM: number;
    tokenHash: Buffer;
    lastReadingAt: Date | null;
  };
  /** One row per minute of the last few days, from which `stationHours` is recalculated. */
  stationUploads: StationUpload & { stationId: number };
  stationHours: StationHour & { stationId: number };
}
