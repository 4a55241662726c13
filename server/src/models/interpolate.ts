/** Points of a piecewise linear function, in ascending order of input. */
export type Curve = readonly (readonly [input: number, output: number])[];

/** The result is constant beyond the first and the last point. */
export function interpolateCurve(curve: Curve, input: number): number {
  const lowerPoint = curve.findLast(point => point[0] <= input) ?? curve[0];
  if (!lowerPoint) throw new RangeError('curve must have at least 1 point, received 0');
  const upperPoint = curve.find(point => point[0] > input) ?? lowerPoint;
  const [lowerInput, lowerOutput] = lowerPoint;
  const [upperInput, upperOutput] = upperPoint;
  if (lowerPoint === upperPoint) return lowerOutput;
  const fraction = (input - lowerInput) / (upperInput - lowerInput);
  return lowerOutput + fraction * (upperOutput - lowerOutput);
}
