import { MUNICIPALITIES } from '@rugiada/contract';
import { insertSampleReports } from '@rugiada/dev/reports/sampleReports';
import { listRecentReports } from '@rugiada/server/reports/recentReports';
import { range, uniq } from 'es-toolkit';

import { CURRENT_TIME, setUpReportDatabase } from '../support/reportFixtures';

const context = setUpReportDatabase();
const { listRows } = context;

async function listObservationKinds() {
  const reports = await listRows('reports');
  return uniq(reports.map(report => report.suspectedRiskCode ?? report.category)).sort();
}

describe('insertSampleReports', () => {
  it('gives every municipality between 3 and 20 nearby reports', async () => {
    await insertSampleReports(context.database, CURRENT_TIME);

    const reportLists = await Promise.all(
      MUNICIPALITIES.map(center => listRecentReports(context.database, center, CURRENT_TIME))
    );

    const reportCounts = reportLists.map(reports => reports.length);
    expect(Math.min(...reportCounts)).toBeGreaterThanOrEqual(3);
    expect(Math.max(...reportCounts)).toBeLessThanOrEqual(20);
  });

  it('inserts nothing when called again', async () => {
    await insertSampleReports(context.database, CURRENT_TIME);
    const reports = await listRows('reports');

    await insertSampleReports(context.database, CURRENT_TIME);

    expect(await listRows('reports')).toEqual(reports);
  });

  it('inserts no report later than currentTime', async () => {
    await insertSampleReports(context.database, CURRENT_TIME);

    const reports = await listRows('reports');

    expect(reports.filter(report => report.observedAt > CURRENT_TIME)).toEqual([]);
  });

  it('inserts only winter observations in January', async () => {
    await insertSampleReports(context.database, new Date('2027-01-20T10:00:00Z'));

    expect(await listObservationKinds()).toEqual([
      'frost_damage',
      'olive_knot',
      'other',
      'peacock_spot',
    ]);
  });

  it.each(range(1, 13))('inserts at least 4 kinds of observation in month %i', async month => {
    await insertSampleReports(context.database, new Date(Date.UTC(2027, month - 1, 20)));

    expect((await listObservationKinds()).length).toBeGreaterThanOrEqual(4);
  });
});
