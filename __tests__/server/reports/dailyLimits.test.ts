import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@rugiada/server/database/connection';
import { countBy, range } from 'es-toolkit';

import {
  createImageFixture,
  createSubmissionFixture,
  INSTALL_ID,
  setUpReportApp,
} from '../../support/reportFixtures';
import { createTestApp } from '../../support/testApp';

/** 419 bytes: more than one stored image fixture and less than two. */
const context = setUpReportApp({ MAX_DAILY_PHOTO_MB: '0.0004' });
const { deleteReport, listRows, postReport, postReportWithPhoto } = context;

function postConcurrentReports(reportCount, app = context.app) {
  return Promise.all(
    range(reportCount).map(() =>
      app.inject({ method: 'POST', url: '/reports', payload: createSubmissionFixture() })
    )
  );
}

describe('the daily report limit', () => {
  it('refuses the 11th report with 429 until local midnight', async () => {
    await postConcurrentReports(10);

    const response = await postReport(createSubmissionFixture());

    expect(response.json()).toMatchObject({
      status: 429,
      detail: 'installId has reached the limit of 10 reports on 2027-05-11',
    });
    expect(response.headers['retry-after']).toBe('43200');
  });

  it('accepts exactly 10 of 40 concurrent reports sent to two servers', async () => {
    const secondDatabase = connectDatabase(context.databaseUrl);
    const secondApp = createTestApp({ ...context, database: secondDatabase });

    const responses = await Promise.all([
      postConcurrentReports(20),
      postConcurrentReports(20, secondApp),
    ]);
    await secondApp.close();
    await secondDatabase.destroy();

    expect(countBy(responses.flat(), response => response.statusCode)).toEqual({
      201: 10,
      429: 30,
    });
    expect(await listRows('reports')).toHaveLength(10);
  });

  it('does not affect another installId', async () => {
    await postConcurrentReports(10);

    const response = await postReport(createSubmissionFixture({ installId: randomUUID() }));

    expect(response.statusCode).toBe(201);
  });

  it('ignores the letter case of installId', async () => {
    await postConcurrentReports(10);

    const response = await postReport(
      createSubmissionFixture({ installId: INSTALL_ID.toUpperCase() })
    );

    expect(response.statusCode).toBe(429);
  });

  it('is not reset by a deletion', async () => {
    const [firstResponse] = await postConcurrentReports(10);
    await deleteReport(firstResponse.json().serverId);

    expect((await postReport(createSubmissionFixture())).statusCode).toBe(429);
  });

  it('stores a refused report when it is sent again after midnight in Italy', async () => {
    const submission = createSubmissionFixture();
    await postConcurrentReports(10);
    context.clock.setCurrentTime('2027-05-11T23:59:59+02:00');
    const refusal = await postReport(submission);
    context.clock.setCurrentTime('2027-05-12T00:00:00+02:00');

    await postReport(submission);

    expect(refusal.statusCode).toBe(429);
    expect(await listRows('reports')).toHaveLength(11);
  });

  it('stores only a date, a count and a hash that differs from day to day', async () => {
    await postReport(createSubmissionFixture());
    context.clock.setCurrentTime('2027-05-12T10:00:00Z');
    await postReport(createSubmissionFixture());

    const counters = await listRows('dailyReportCounts');

    expect(counters).toEqual([
      { date: '2027-05-11', installHash: expect.any(Buffer), reportCount: 1 },
      { date: '2027-05-12', installHash: expect.any(Buffer), reportCount: 1 },
    ]);
    expect(counters[0].installHash).not.toEqual(counters[1].installHash);
  });
});

describe('the daily photo total, once reached', () => {
  let photo;

  beforeEach(async () => {
    photo = await createImageFixture().jpeg().toBuffer();
    await postReportWithPhoto(createSubmissionFixture(), photo);
  });

  it('refuses a report with a photo with 503 until local midnight', async () => {
    const response = await postReportWithPhoto(createSubmissionFixture(), photo);

    expect(response.statusCode).toBe(503);
    expect(response.headers['retry-after']).toBe('43200');
  });

  it('neither stores nor counts the refused report', async () => {
    await postReportWithPhoto(createSubmissionFixture(), photo);

    expect(await listRows('reports')).toHaveLength(1);
    expect(await listRows('dailyReportCounts')).toMatchObject([{ reportCount: 1 }]);
  });

  it('does not affect a report without a photo', async () => {
    expect((await postReport(createSubmissionFixture())).statusCode).toBe(201);
  });

  it('is reset on the next day', async () => {
    context.clock.setCurrentTime('2027-05-12T10:00:00Z');

    expect((await postReportWithPhoto(createSubmissionFixture(), photo)).statusCode).toBe(201);
  });
});
