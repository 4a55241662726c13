import { PassThrough } from 'node:stream';

import { range, uniq } from 'es-toolkit';

import {
  createImageFixture,
  createSubmissionFixture,
  setUpReportApp,
} from '../../support/reportFixtures';

const context = setUpReportApp();
const { deleteReport, listRows, postReport, postReportWithPhoto } = context;
const submission = createSubmissionFixture();

describe('a repeated POST /reports', () => {
  it('returns the same serverId and stores no duplicate after a lost response', async () => {
    const firstResponse = await postReport(submission);

    const secondResponse = await postReport(submission);

    expect(secondResponse.statusCode).toBe(201);
    expect(secondResponse.json()).toEqual(firstResponse.json());
    expect(await listRows('reports')).toHaveLength(1);
  });

  it('stores and counts one report when the requests are concurrent', async () => {
    const photo = await createImageFixture().jpeg().toBuffer();

    const responses = await Promise.all(
      range(15).map(() => postReportWithPhoto(submission, photo))
    );

    expect(uniq(responses.map(response => response.body))).toEqual([
      expect.stringContaining('serverId'),
    ]);
    expect(await listRows('reports')).toHaveLength(1);
    expect(await listRows('dailyReportCounts')).toMatchObject([{ reportCount: 1 }]);
  });

  it('does not count toward the daily limit', async () => {
    await postReport(submission);

    await postReport(submission);

    expect(await listRows('dailyReportCounts')).toMatchObject([{ reportCount: 1 }]);
  });

  it('succeeds after the daily limit is reached', async () => {
    await postReport(submission);
    await Promise.all(range(9).map(() => postReport(createSubmissionFixture())));

    expect((await postReport(submission)).statusCode).toBe(201);
  });

  it('succeeds after observedAt has passed the age limit', async () => {
    await postReport(submission);
    context.clock.setCurrentTime('2028-05-11T10:00:00Z');

    expect((await postReport(submission)).statusCode).toBe(201);
  });

  it('keeps the stored photo when the repetition has none', async () => {
    await postReportWithPhoto(submission, await createImageFixture().jpeg().toBuffer());

    await postReport(submission);

    expect(await listRows('reportPhotos')).toHaveLength(1);
  });

  it('keeps the stored content when the repetition differs', async () => {
    await postReport(submission);

    await postReport({ ...submission, severity: 3 });

    expect(await listRows('reports')).toMatchObject([{ severity: 2 }]);
  });

  it('does not restore the report when a slow first request ends after the DELETE', async () => {
    const slowBody = new PassThrough();
    const slowResponse = context.app.inject({
      method: 'POST',
      url: '/reports',
      headers: { 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
      payload: slowBody,
    });
    const { serverId } = (await postReport(submission)).json();
    await deleteReport(serverId);

    slowBody.end(JSON.stringify(submission));

    expect((await slowResponse).json()).toEqual({ serverId });
    expect(await listRows('reports')).toEqual([]);
  });
});
