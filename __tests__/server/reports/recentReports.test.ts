import { listRecentReports } from '@rugiada/server/reports/recentReports';
import { range } from 'es-toolkit';

import { CURRENT_TIME, setUpReportDatabase } from '../../support/reportFixtures';

const context = setUpReportDatabase();
const { insertReports } = context;

function listReportsOfCell() {
  return listRecentReports(context.database, { lat: 41.275, lon: 14.625 }, CURRENT_TIME);
}

describe('listRecentReports', () => {
  it('returns only the newest of reports that differ only in age', async () => {
    await insertReports([
      { observedAt: '2027-05-10T09:00:00Z' },
      { observedAt: '2027-05-03T09:00:00Z' },
    ]);

    expect(await listReportsOfCell()).toEqual([
      {
        lat: 41.25,
        lon: 14.6,
        category: 'hail_damage',
        crop: 'vine',
        suspectedRiskCode: null,
        severity: 2,
        observedAt: new Date('2027-05-10T09:00:00Z'),
      },
    ]);
  });

  it.each([
    { lat: 41.26 },
    { lon: 14.61 },
    { category: 'disease_symptom' },
    { crop: 'olive' },
    { suspectedRiskCode: 'berry_moth' },
  ])('returns both of two reports that differ by %j', async difference => {
    await insertReports([{ category: 'pest' }, { category: 'pest', ...difference }]);

    expect(await listReportsOfCell()).toHaveLength(2);
  });

  it('keeps an older severe report among 1,000 newer mild ones', async () => {
    await insertReports(range(1000).map(() => ({ severity: 1 })));
    await insertReports([{ severity: 3, observedAt: '2027-05-09T09:00:00Z' }]);

    const reports = await listReportsOfCell();

    expect(reports.map(report => report.severity).sort()).toEqual([1, 3]);
  });

  it.each([
    ['more than 15 km from the centre', { lat: 41.14 }],
    ['more than 14 days old', { observedAt: '2027-04-27T09:59:59Z' }],
  ])('omits a report %s', async (_description, overrides) => {
    await insertReports([overrides]);

    expect(await listReportsOfCell()).toEqual([]);
  });
});
