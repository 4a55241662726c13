import { getRiskLevel } from '@rugiada/contract';

describe('getRiskLevel', () => {
  it.each([
    [0, 0],
    [24, 0],
    [25, 1],
    [49, 1],
    [50, 2],
    [74, 2],
    [75, 3],
    [100, 3],
  ])('maps score %d to level %d', (score, expectedLevel) => {
    expect(getRiskLevel(score)).toBe(expectedLevel);
  });

  it('rounds the score before banding it', () => {
    expect(getRiskLevel(49.5)).toBe(2);
  });

  it('rejects NaN instead of returning the low level', () => {
    expect(() => getRiskLevel(NaN)).toThrow('score must be a number, received NaN');
  });
});
