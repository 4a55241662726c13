import type { RecentReport } from '@rugiada/server/bulletins/bulletinInput';
import { calculateReportAdjustments } from '@rugiada/server/models/reportAdjustment';
import { range } from 'es-toolkit';

import {
  createDew,
  createRain,
  createScenarioBulletin,
  findRisk,
} from '../../support/modelFixtures';

const CELL_CENTER = { lat: 41.125, lon: 14.775 };
const CURRENT_TIME = new Date('2026-06-01T05:30');

function createReport(values: Partial<RecentReport> = {}): RecentReport {
  return {
    ...CELL_CENTER,
    category: 'disease_symptom',
    crop: 'vine',
    suspectedRiskCode: 'downy_mildew',
    severity: 3,
    observedAt: CURRENT_TIME,
    ...values,
  };
}

function createManyReports(values?: Partial<RecentReport>) {
  return range(5).map(index => createReport({ lat: 41.11 + index / 100, ...values }));
}

function getAdjustment(code, reports) {
  return calculateReportAdjustments(code, reports, CELL_CENTER, [CURRENT_TIME.getTime()])[0];
}

describe('calculateReportAdjustments', () => {
  it.each<[string, string, Partial<RecentReport>, number]>([
    ['a severe report at the cell centre', 'downy_mildew', {}, 6],
    ['a report 7.5 km away', 'downy_mildew', { lat: 41.1924 }, 3],
    ['a report beyond 15 km', 'downy_mildew', { lat: 41.3 }, 0],
    ['a report of 7 days ago', 'downy_mildew', { observedAt: new Date('2026-05-25T05:30') }, 3],
    [
      'an old and distant report',
      'downy_mildew',
      { lat: 42, observedAt: new Date('2026-01-01') },
      0,
    ],
    ['a report of another disease', 'botrytis', {}, 0],
    ['an unidentified disease', 'botrytis', { suspectedRiskCode: null }, 2],
    ['an unidentified disease', 'berry_moth', { suspectedRiskCode: null }, 0],
    ['hail damage', 'botrytis', { category: 'hail_damage', suspectedRiskCode: null }, 6],
    ['frost damage', 'olive_knot', { category: 'frost_damage', suspectedRiskCode: null }, 6],
  ])('weights %s for %s', (_, code, values, expectedIncrease) => {
    expect(getAdjustment(code, [createReport(values)])?.scoreIncrease).toBeCloseTo(
      expectedIncrease,
      1
    );
  });

  it('counts only the strongest report of a position', () => {
    expect(getAdjustment('downy_mildew', [createReport({ severity: 1 }), createReport()])).toEqual({
      reportCount: 1,
      scoreIncrease: 6,
    });
  });

  it('adds at most 15 points', () => {
    expect(getAdjustment('downy_mildew', createManyReports())).toEqual({
      reportCount: 5,
      scoreIncrease: 15,
    });
  });
});

describe('reports in a bulletin', () => {
  const getReportedRisk = () =>
    findRisk(createScenarioBulletin('2026-06-01', { reports: [createReport()] }), 'downy_mildew');

  it('are listed with their count and score increase', () => {
    expect(getReportedRisk().reportAdjustment).toEqual({ reportCount: 1, scoreIncrease: 6 });
  });

  it('decay to 0 along the trend', () => {
    const { trend } = getReportedRisk();

    expect([trend[0], trend[7], trend[13]]).toEqual([6, 3, 0]);
  });

  it('are added before the cultivar factor', () => {
    const reports = createManyReports({ crop: 'olive', suspectedRiskCode: 'peacock_spot' });

    expect(
      findRisk(createScenarioBulletin('2026-06-01', { reports }), 'peacock_spot', 'ortice').score
    ).toBe(17);
  });

  it('do not raise downy mildew above 49 unless its rule is met', () => {
    const overrides = [createRain('2026-05-25T12:00', 5, 2), createDew('2026-06-01T00:00', 20)];

    expect(
      findRisk(
        createScenarioBulletin('2026-06-01', { overrides, reports: createManyReports() }),
        'downy_mildew'
      ).score
    ).toBe(49);
  });

  it('have no effect out of season', () => {
    const reports = [createReport({ observedAt: new Date('2026-12-10') })];

    expect(
      findRisk(createScenarioBulletin('2026-12-10', { reports }), 'downy_mildew')
    ).toMatchObject({ score: 0, reportAdjustment: null });
  });
});
