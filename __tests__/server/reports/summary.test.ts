import { summarizeReports } from '@rugiada/server/reports/summary';

import { setUpReportDatabase } from '../../support/reportFixtures';

const context = setUpReportDatabase();
const { insertReports } = context;

describe('summarizeReports', () => {
  it('counts each kind of report by municipality', async () => {
    await insertReports([
      { municipality: 'Taurasi', severity: 1 },
      { municipality: 'Taurasi', severity: 3 },
      { municipality: 'Taurasi', category: 'pest' },
      { municipality: null },
      { municipality: 'Benevento' },
    ]);

    expect(await summarizeReports(context.database, {})).toMatchObject([
      { municipality: 'Benevento', category: 'hail_damage', reportCount: 1, maxSeverity: 2 },
      { municipality: 'Taurasi', category: 'hail_damage', reportCount: 2, maxSeverity: 3 },
      { municipality: 'Taurasi', category: 'pest', reportCount: 1, maxSeverity: 2 },
      { municipality: null, category: 'hail_damage', reportCount: 1, maxSeverity: 2 },
    ]);
  });

  it('starts a week on Monday at midnight in Italy', async () => {
    await insertReports([
      { observedAt: '2027-05-10T00:00:00+02:00' },
      { observedAt: '2027-05-09T23:59:59+02:00' },
    ]);

    expect(await summarizeReports(context.database, {})).toMatchObject([
      { weekStartDate: '2027-05-03', reportCount: 1 },
      { weekStartDate: '2027-05-10', reportCount: 1 },
    ]);
  });

  it('includes the whole first and last local date of the period', async () => {
    await insertReports([
      { observedAt: '2027-05-03T23:59:59+02:00', severity: 3 },
      { observedAt: '2027-05-04T00:00:00+02:00' },
      { observedAt: '2027-05-06T23:59:59+02:00' },
      { observedAt: '2027-05-07T00:00:00+02:00', severity: 3 },
    ]);

    const rows = await summarizeReports(context.database, { from: '2027-05-04', to: '2027-05-06' });

    expect(rows).toMatchObject([{ reportCount: 2, maxSeverity: 2 }]);
  });
});
