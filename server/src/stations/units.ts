export type UnitConverter = (value: number) => number;

const MM_PER_INCH = 25.4;
const KMH_PER_MPH = 1.609344;
const KMH_PER_KNOT = 1.852;
const KMH_PER_MPS = 3.6;

export const convertFahrenheitToCelsius: UnitConverter = value => ((value - 32) * 5) / 9;
export const convertInchesToMm: UnitConverter = value => value * MM_PER_INCH;
export const convertMphToKmh: UnitConverter = value => value * KMH_PER_MPH;
export const convertKnotsToKmh: UnitConverter = value => value * KMH_PER_KNOT;
export const convertMpsToKmh: UnitConverter = value => value * KMH_PER_MPS;
