import {
  createImageFixture,
  createSubmissionFixture,
  setUpReportApp,
} from '../../support/reportFixtures';

const { deleteReport, getNearbyReports, listRows, postReport, postReportWithPhoto } =
  setUpReportApp();

describe('DELETE /reports/{serverId}', () => {
  it('deletes that report and its photo only', async () => {
    const photo = await createImageFixture().jpeg().toBuffer();
    const { serverId } = (await postReportWithPhoto(createSubmissionFixture(), photo)).json();
    await postReport(createSubmissionFixture({ crop: 'olive' }));

    const response = await deleteReport(serverId);

    expect(response.statusCode).toBe(204);
    expect(await listRows('reports')).toMatchObject([{ crop: 'olive' }]);
    expect(await listRows('reportPhotos')).toEqual([]);
  });

  it('returns 204 when the report is already deleted', async () => {
    const { serverId } = (await postReport(createSubmissionFixture())).json();
    await deleteReport(serverId);

    expect((await deleteReport(serverId)).statusCode).toBe(204);
  });

  it('returns 404 for an id from Nearby and keeps the report', async () => {
    await postReport(createSubmissionFixture());
    const [nearbyReport] = (await getNearbyReports()).json();

    const response = await deleteReport(nearbyReport.serverId);

    expect(response.statusCode).toBe(404);
    expect(await listRows('reports')).toHaveLength(1);
  });

  it('returns 400 for an id that is not a UUID', async () => {
    const response = await deleteReport('abc');

    expect(response.json()).toMatchObject({
      status: 400,
      detail: 'serverId: Invalid GUID, received "abc"',
    });
  });
});
