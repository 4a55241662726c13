import type { Position } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

// Solar geometry of FAO Irrigation and Drainage Paper 56, equations 21 to 25.

const RADIANS_PER_DEGREE = Math.PI / 180;
/** 24 × 60 / π times the solar constant of 0.082 MJ/m² a minute. */
const DAILY_SOLAR_CONSTANT_MJ_PER_M2 = 37.586;

function getOrbitAngle(dayOfYear: number): number {
  return (2 * Math.PI * dayOfYear) / 365;
}

/** The sine of the sun's elevation is `offset + amplitude × cos(hour angle)`. */
function getElevationTerms(
  latitudeDegrees: number,
  dayOfYear: number
): { offset: number; amplitude: number } {
  const latitude = latitudeDegrees * RADIANS_PER_DEGREE;
  const declination = 0.409 * Math.sin(getOrbitAngle(dayOfYear) - 1.39);
  return {
    offset: Math.sin(latitude) * Math.sin(declination),
    amplitude: Math.cos(latitude) * Math.cos(declination),
  };
}

/** Returns the day's radiation at the top of the atmosphere, in MJ/m². */
export function calculateExtraterrestrialRadiation(
  latitudeDegrees: number,
  dayOfYear: number
): number {
  const { offset, amplitude } = getElevationTerms(latitudeDegrees, dayOfYear);
  // The clamp covers polar day and polar night.
  const sunsetAngle = Math.acos(clamp(-offset / amplitude, -1, 1));
  const inverseSunDistance = 1 + 0.033 * Math.cos(getOrbitAngle(dayOfYear));
  return (
    DAILY_SOLAR_CONSTANT_MJ_PER_M2 *
    inverseSunDistance *
    (sunsetAngle * offset + amplitude * Math.sin(sunsetAngle))
  );
}

/** Ignores the equation of time, which moves sunrise and sunset by at most 17 minutes. */
export function isSunAboveHorizon(position: Position, dayOfYear: number, timeMs: number): boolean {
  const { offset, amplitude } = getElevationTerms(position.lat, dayOfYear);
  const utcDayFraction = (timeMs % millisecondsInDay) / millisecondsInDay;
  const hourAngle = 2 * Math.PI * (utcDayFraction - 0.5) + position.lon * RADIANS_PER_DEGREE;
  return offset + amplitude * Math.cos(hourAngle) > 0;
}
