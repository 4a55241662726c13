import { uniq, without } from 'es-toolkit';
import { z } from 'zod';

import { createStoredListSchema, type StorageService, type StoredValue } from './storage.service';

export interface TreatmentService {
  /** Dates of the vineyard's copper treatments, newest first. They never leave the phone. */
  dates: StoredValue<string[]>;
  addTreatment(date: string): Promise<void>;
  deleteTreatment(date: string): Promise<void>;
}

export function createTreatmentService(storage: StorageService): TreatmentService {
  const dates = storage.defineValue({
    key: 'treatmentDates',
    schema: createStoredListSchema(z.iso.date()),
    defaultValue: [],
  });
  return {
    dates,
    addTreatment: date =>
      dates.update(storedDates =>
        uniq([date, ...storedDates])
          .sort()
          .reverse()
      ),
    deleteTreatment: date => dates.update(storedDates => without(storedDates, date)),
  };
}
