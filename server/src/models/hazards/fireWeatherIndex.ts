import { clamp } from 'es-toolkit';

import { getMonthlyValue } from '../../calendar';

// The Canadian Forest Fire Weather Index System. Every coefficient in this file is from
// Van Wagner and Pickett 1985, Forestry Technical Report 33.

/** January to December. */
const DUFF_DAY_LENGTHS = [6.5, 7.5, 9, 12.8, 13.9, 13.9, 12.4, 10.9, 9.4, 8, 7, 6];
const DROUGHT_DAY_LENGTH_FACTORS = [-1.6, -1.6, -1.6, 0.9, 3.8, 5.8, 6.4, 5, 2.4, 0.4, -1.6, -1.6];

/** Values at noon standard time. */
export interface FireWeather {
  month: number;
  temperatureC: number;
  humidityPct: number;
  windSpeedKmh: number;
  /** Total of the preceding 24 h. */
  rainMm: number;
}

interface MoistureCodes {
  fineFuelCode: number;
  duffCode: number;
  droughtCode: number;
}

export const INITIAL_MOISTURE_CODES: MoistureCodes = {
  fineFuelCode: 85,
  duffCode: 6,
  droughtCode: 15,
};

export function updateMoistureCodes(codes: MoistureCodes, weather: FireWeather): MoistureCodes {
  return {
    fineFuelCode: updateFineFuelCode(codes.fineFuelCode, weather),
    duffCode: updateDuffCode(codes.duffCode, weather),
    droughtCode: updateDroughtCode(codes.droughtCode, weather),
  };
}

function getFineFuelMoisturePct(fineFuelCode: number): number {
  return (147.2 * (101 - fineFuelCode)) / (59.5 + fineFuelCode);
}

function updateFineFuelCode(previousCode: number, weather: FireWeather): number {
  const wettedMoisturePct = applyRainToFineFuel(
    getFineFuelMoisturePct(previousCode),
    weather.rainMm
  );
  const moisturePct = approachEquilibrium(wettedMoisturePct, weather);
  return clamp((59.5 * (250 - moisturePct)) / (147.2 + moisturePct), 0, 101);
}

function applyRainToFineFuel(moisturePct: number, rainMm: number): number {
  const netRainMm = rainMm - 0.5;
  if (netRainMm <= 0) return moisturePct;
  const absorptionPct =
    42.5 * netRainMm * Math.exp(-100 / (251 - moisturePct)) * (1 - Math.exp(-6.93 / netRainMm));
  const saturationCorrectionPct =
    0.0015 * Math.max(0, moisturePct - 150) ** 2 * Math.sqrt(netRainMm);
  return Math.min(250, moisturePct + absorptionPct + saturationCorrectionPct);
}

function approachEquilibrium(
  moisturePct: number,
  { temperatureC, humidityPct, windSpeedKmh }: FireWeather
): number {
  const temperatureTerm = 0.18 * (21.1 - temperatureC) * (1 - Math.exp(-0.115 * humidityPct));
  const saturationTerm = Math.exp((humidityPct - 100) / 10);
  const dryingEquilibriumPct = 0.942 * humidityPct ** 0.679 + 11 * saturationTerm + temperatureTerm;
  const wettingEquilibriumPct =
    0.618 * humidityPct ** 0.753 + 10 * saturationTerm + temperatureTerm;
  const isDrying = moisturePct > dryingEquilibriumPct;
  if (!isDrying && moisturePct >= wettingEquilibriumPct) return moisturePct;

  const equilibriumPct = isDrying ? dryingEquilibriumPct : wettingEquilibriumPct;
  const humidityTerm = isDrying ? humidityPct / 100 : 1 - humidityPct / 100;
  const baseRate =
    0.424 * (1 - humidityTerm ** 1.7) + 0.0694 * Math.sqrt(windSpeedKmh) * (1 - humidityTerm ** 8);
  const logRate = baseRate * 0.581 * Math.exp(0.0365 * temperatureC);
  return equilibriumPct + (moisturePct - equilibriumPct) * 10 ** -logRate;
}

function updateDuffCode(
  previousCode: number,
  { month, temperatureC, humidityPct, rainMm }: FireWeather
): number {
  const dayLength = getMonthlyValue(DUFF_DAY_LENGTHS, month);
  const drying = 1.894e-4 * Math.max(0, temperatureC + 1.1) * (100 - humidityPct) * dayLength;
  if (rainMm <= 1.5) return previousCode + drying;

  const netRainMm = 0.92 * rainMm - 1.27;
  const absorptionPct = (1000 * netRainMm) / (48.77 + getDuffRainSlope(previousCode) * netRainMm);
  const freeMoisturePct = 280 * Math.exp(-0.023 * previousCode) + absorptionPct;
  return Math.max(0, 43.43 * (5.6348 - Math.log(freeMoisturePct))) + drying;
}

function getDuffRainSlope(duffCode: number): number {
  if (duffCode <= 33) return 100 / (0.5 + 0.3 * duffCode);
  return duffCode <= 65 ? 14 - 1.3 * Math.log(duffCode) : 6.2 * Math.log(duffCode) - 17.2;
}

function updateDroughtCode(
  previousCode: number,
  { month, temperatureC, rainMm }: FireWeather
): number {
  const dayLengthFactor = getMonthlyValue(DROUGHT_DAY_LENGTH_FACTORS, month);
  const drying = Math.max(0, 0.36 * Math.max(0, temperatureC + 2.8) + dayLengthFactor) / 2;
  if (rainMm <= 2.8) return previousCode + drying;

  const moistureEquivalent = 800 * Math.exp(-previousCode / 400) + 3.937 * (0.83 * rainMm - 1.27);
  return Math.max(0, 400 * Math.log(800 / moistureEquivalent)) + drying;
}

export function calculateInitialSpreadIndex(
  { fineFuelCode }: MoistureCodes,
  windSpeedKmh: number
): number {
  const moisturePct = getFineFuelMoisturePct(fineFuelCode);
  const fuelTerm = 91.9 * Math.exp(-0.1386 * moisturePct) * (1 + moisturePct ** 5.31 / 4.93e7);
  return 0.208 * Math.exp(0.05039 * windSpeedKmh) * fuelTerm;
}

export function calculateBuildupIndex({ duffCode, droughtCode }: MoistureCodes): number {
  if (duffCode === 0) return 0;
  const droughtWeight = (0.8 * droughtCode) / (duffCode + 0.4 * droughtCode);
  if (duffCode <= 0.4 * droughtCode) return duffCode * droughtWeight;
  return Math.max(0, duffCode - (1 - droughtWeight) * (0.92 + (0.0114 * duffCode) ** 1.7));
}

export function calculateFireWeatherIndex(
  initialSpreadIndex: number,
  buildupIndex: number
): number {
  const fuelTerm =
    buildupIndex <= 80
      ? 0.626 * buildupIndex ** 0.809 + 2
      : 1000 / (25 + 108.64 * Math.exp(-0.023 * buildupIndex));
  const intensity = 0.1 * initialSpreadIndex * fuelTerm;
  return intensity <= 1 ? intensity : Math.exp(2.72 * (0.434 * Math.log(intensity)) ** 0.647);
}
