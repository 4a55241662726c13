import { partition, sortBy } from 'es-toolkit';

import { aggregateReadings, calculateMaxGapMs } from '../aggregation';
import { createEmptyStationHour, roundValue, type StationHour } from '../readings';
import { findTemperatureSpikes } from '../validation';

import type { StationUpload } from './parseUpload';
import { calculateRainIntervals, type RainInterval, splitRainByHour } from './rainCounter';

/** The counter gives the rain of an outage but not its timing, so it is spread evenly. */
function addOutageRain(hours: StationHour[], outages: RainInterval[]): StationHour[] {
  const hoursByTime = new Map(hours.map(hour => [hour.timeMs, hour]));
  for (const { hourEndMs, rainMm } of outages.flatMap(splitRainByHour)) {
    const hour = hoursByTime.get(hourEndMs) ?? createEmptyStationHour(hourEndMs);
    if (hour.precipitationMm === null) {
      hour.partialVariables.push('precipitationMm');
    }
    hour.precipitationMm = roundValue((hour.precipitationMm ?? 0) + rainMm);
    hoursByTime.set(hourEndMs, hour);
  }
  return sortBy([...hoursByTime.values()], ['timeMs']);
}

/** Aggregates ascending uploads, from shortly before a day to its end, into that day's hours. */
export function aggregateUploads(uploads: StationUpload[], dayStartMs: number): StationHour[] {
  const maxGapMs = calculateMaxGapMs(uploads);
  const [outages, intervals] = partition(
    calculateRainIntervals(uploads, dayStartMs),
    ({ startMs, endMs }) => endMs - startMs > maxGapMs
  );
  const rainMmByTime = new Map(intervals.map(({ endMs, rainMm }) => [endMs, rainMm]));
  const readings = uploads.map(upload => ({
    precipitationMm: rainMmByTime.get(upload.timeMs) ?? null,
    ...upload,
  }));
  for (const spike of findTemperatureSpikes(readings)) {
    spike.temperatureC = null;
  }
  const hours = aggregateReadings(readings).filter(hour => hour.timeMs > dayStartMs);
  return addOutageRain(hours, outages);
}
