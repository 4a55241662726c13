import { deleteExpiredReportData } from '@rugiada/server/reports/retention';

import {
  createImageFixture,
  createSubmissionFixture,
  setUpReportApp,
} from '../../support/reportFixtures';

const context = setUpReportApp();
const { deleteReport, listRows, postReportWithPhoto } = context;

describe('deleteExpiredReportData, for a report of 11 May', () => {
  let serverId;

  beforeEach(async () => {
    const photo = await createImageFixture().jpeg().toBuffer();
    const response = await postReportWithPhoto(
      createSubmissionFixture({ note: 'Grandine' }),
      photo
    );
    serverId = response.json().serverId;
  });

  it('keeps the note and photo for 90 days', async () => {
    await deleteExpiredReportData(context.database, new Date('2027-08-09T08:59:00Z'));

    expect(await listRows('reports')).toMatchObject([{ note: 'Grandine' }]);
    expect(await listRows('reportPhotos')).toHaveLength(1);
  });

  it('deletes the note and photo after 90 days and keeps the report', async () => {
    await deleteExpiredReportData(context.database, new Date('2027-08-09T09:01:00Z'));

    expect(await listRows('reports')).toMatchObject([{ category: 'hail_damage', note: '' }]);
    expect(await listRows('reportPhotos')).toEqual([]);
  });

  it('keeps the counters until the end of the day', async () => {
    await deleteExpiredReportData(context.database, new Date('2027-05-11T23:59:00+02:00'));

    expect(await listRows('dailyReportCounts')).toHaveLength(1);
    expect(await listRows('dailyPhotoTotals')).toHaveLength(1);
  });

  it('deletes the counters on the next day', async () => {
    await deleteExpiredReportData(context.database, new Date('2027-05-12T00:01:00+02:00'));

    expect(await listRows('dailyReportCounts')).toEqual([]);
    expect(await listRows('dailyPhotoTotals')).toEqual([]);
  });

  it('lets the author delete the report a year later', async () => {
    await deleteExpiredReportData(context.database, new Date('2028-05-11T10:00:00Z'));

    await deleteReport(serverId);

    expect(await listRows('reports')).toEqual([]);
  });
});
