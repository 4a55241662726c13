import {
  findNearestMunicipality,
  getCellCenter,
  getCellId,
  isInDistrict,
  MUNICIPALITIES,
  roundPosition,
} from '@rugiada/contract';

const ROME = { lat: 41.9, lon: 12.5 };

describe('roundPosition', () => {
  it('keeps two decimal places', () => {
    expect(roundPosition({ lat: 41.25678, lon: 14.59412 })).toEqual({ lat: 41.26, lon: 14.59 });
  });
});

describe('getCellId', () => {
  it('assigns a position on a cell edge to the cell that starts there', () => {
    expect(getCellId({ lat: 41.15, lon: 14.6 })).toBe('4115_1460');
  });

  it('returns the cell of the rounded position', () => {
    expect(getCellId({ lat: 41.1499, lon: 14.6 })).toBe('4115_1460');
  });

  it('floors negative coordinates', () => {
    expect(getCellId({ lat: -33.91, lon: -70.66 })).toBe('-3395_-7070');
  });
});

describe('getCellCenter', () => {
  it('adds half a cell to the south-west corner', () => {
    expect(getCellCenter('4115_1460')).toEqual({ lat: 41.175, lon: 14.625 });
  });
});

describe('isInDistrict', () => {
  it('includes all 196 municipalities', () => {
    expect(MUNICIPALITIES.filter(isInDistrict)).toHaveLength(196);
  });

  it('excludes Rome', () => {
    expect(isInDistrict(ROME)).toBe(false);
  });
});

describe('findNearestMunicipality', () => {
  it('returns the closest town', () => {
    expect(findNearestMunicipality({ lat: 41.01, lon: 14.96 }).name).toBe('Taurasi');
  });

  it('returns undefined far from the district', () => {
    expect(findNearestMunicipality(ROME)).toBeUndefined();
  });
});
