import { identity } from 'es-toolkit';
import { z } from 'zod';

import { roundValue, type StationReading } from '../readings';
import { getWallClockMs, parseTimestamp } from '../timestamps';
import {
  convertFahrenheitToCelsius,
  convertInchesToMm,
  convertMphToKmh,
  type UnitConverter,
} from '../units';
import { findRangeError, type Quantity } from '../validation';

/** A reading whose rain is a counter per gauge, which the station resets once a day. */
export interface StationUpload extends Omit<StationReading, 'precipitationMm'> {
  dailyRainMm: number | null;
  piezoDailyRainMm: number | null;
}

const MISSING_VALUE = -9999;

/** Sensor fields are strings, so that one faulty sensor does not invalidate the whole upload. */
export const uploadFieldsSchema = z
  .object({
    dateutc: z.string().describe('UTC time as YYYY-MM-DD HH:MM:SS, or `now` (the default).'),
    tempf: z.string().describe('Outdoor temperature in °F.'),
    humidity: z.string().describe('Outdoor relative humidity in percent.'),
    windspeedmph: z.string().describe('Wind speed in mph.'),
    windgustmph: z.string().describe('Wind gust in mph.'),
    dailyrainin: z.string().describe('Rain since midnight in inches.'),
    drain_piezo: z.string().describe('Rain since midnight in inches, from a piezoelectric gauge.'),
  })
  .partial();

export type UploadFields = z.infer<typeof uploadFieldsSchema>;

/** Returns undefined when `dateutc` is neither `now` nor a year-first timestamp. */
export function parseUploadTimeMs(fields: UploadFields, currentTime: Date): number | undefined {
  const { dateutc = 'now' } = fields;
  if (dateutc === 'now') {
    return currentTime.getTime();
  }
  const timestamp = parseTimestamp(dateutc);
  return timestamp?.fixedOrder && !timestamp.utcOffsetMs
    ? getWallClockMs(timestamp, timestamp.fixedOrder)
    : undefined;
}

/** A console that has lost its outdoor sensors marks them as missing, but still sends 0 for rain. */
function isRainCounterDisconnected(fields: UploadFields): boolean {
  const outdoorTexts = [fields.tempf, fields.humidity, fields.windspeedmph];
  return (
    Number(fields.dailyrainin) === 0 && outdoorTexts.every(text => Number(text) === MISSING_VALUE)
  );
}

/** Converts the sensor fields to metric values. `rejections` describes each invalid field. */
export function parseUploadValues(fields: UploadFields): {
  values: Omit<StationUpload, 'timeMs'>;
  rejections: string[];
} {
  const rejections: string[] = [];
  const parseField = (
    name: keyof UploadFields,
    quantity: Quantity,
    convert: UnitConverter
  ): number | null => {
    const text = fields[name]?.trim();
    if (!text || Number(text) === MISSING_VALUE) {
      return null;
    }
    const value = convert(Number(text));
    const error = Number.isNaN(value)
      ? 'must be a number with a decimal point'
      : findRangeError(quantity, value);
    if (error) {
      rejections.push(`${name} ${error}`);
    }
    return error ? null : roundValue(value);
  };
  const values = {
    temperatureC: parseField('tempf', 'temperatureC', convertFahrenheitToCelsius),
    relativeHumidityPct: parseField('humidity', 'relativeHumidityPct', identity),
    windSpeedKmh: parseField('windspeedmph', 'windSpeedKmh', convertMphToKmh),
    windGustKmh: parseField('windgustmph', 'windGustKmh', convertMphToKmh),
    dailyRainMm: isRainCounterDisconnected(fields)
      ? null
      : parseField('dailyrainin', 'dailyRainMm', convertInchesToMm),
    piezoDailyRainMm: parseField('drain_piezo', 'dailyRainMm', convertInchesToMm),
  };
  return { values, rejections };
}
