import { createSubmissionFixture, setUpReportApp } from '../../support/reportFixtures';

const context = setUpReportApp();
const { listRows, postReport } = context;

describe('POST /reports', () => {
  it('returns 201 with a serverId', async () => {
    const response = await postReport(createSubmissionFixture());

    expect(response.statusCode).toBe(201);
    expect(response.json()).toEqual({ serverId: expect.stringMatching(/^[0-9a-f-]{36}$/) });
  });

  it('stores the content and the nearest municipality, without an id of the author', async () => {
    await postReport(
      createSubmissionFixture({
        category: 'disease_symptom',
        variety: 'aglianico',
        suspectedRiskCode: 'downy_mildew',
        note: ' Macchie d’olio sulle foglie\n',
        observedAt: '2027-05-11T08:30:00+02:00',
      })
    );

    expect(await listRows('reports')).toEqual([
      {
        publicId: expect.any(String),
        observedAt: new Date('2027-05-11T06:30:00Z'),
        lat: 41.25,
        lon: 14.6,
        municipality: 'Guardia Sanframondi',
        category: 'disease_symptom',
        crop: 'vine',
        variety: 'aglianico',
        suspectedRiskCode: 'downy_mildew',
        severity: 2,
        note: 'Macchie d’olio sulle foglie',
      },
    ]);
  });

  it('rounds a precise position to two decimals', async () => {
    await postReport(createSubmissionFixture({ latRounded: 41.256789, lonRounded: 14.593421 }));

    expect(await listRows('reports')).toMatchObject([{ lat: 41.26, lon: 14.59 }]);
  });

  it('stores a report from outside the district without a municipality', async () => {
    await postReport(createSubmissionFixture({ latRounded: 45.46, lonRounded: 9.19 }));

    expect(await listRows('reports')).toMatchObject([{ municipality: null }]);
  });

  it('accepts a report that was queued for 60 days', async () => {
    const response = await postReport(
      createSubmissionFixture({ observedAt: '2027-03-12T12:00:00Z' })
    );

    expect(response.statusCode).toBe(201);
  });

  it('stores the server time when the phone clock is 15 minutes fast', async () => {
    await postReport(createSubmissionFixture({ observedAt: '2027-05-11T10:15:00Z' }));

    expect(await listRows('reports')).toMatchObject([
      { observedAt: new Date('2027-05-11T10:00:00Z') },
    ]);
  });

  it.each([
    ['280 accented letters', 'è'.repeat(280)],
    ['280 letters with combining accents', 'e\u0300'.repeat(280)],
    ['280 emoji', '🍇'.repeat(280)],
    ['280 emoji of several code points', '👩🏽‍🌾'.repeat(280)],
    ['SQL and HTML', `'); drop table reports; -- <script>`],
  ])('stores a note of %s unchanged', async (_description, note) => {
    await postReport(createSubmissionFixture({ note }));

    expect(await listRows('reports')).toMatchObject([{ note }]);
  });

  it('stores a lone surrogate in a note as a replacement character', async () => {
    await postReport(createSubmissionFixture({ note: 'grandine \ud83c' }));

    expect(await listRows('reports')).toMatchObject([{ note: 'grandine \ufffd' }]);
  });
});

describe('POST /reports with invalid input', () => {
  it.each([
    [{ observedAt: '2027-05-11T10:16:00Z' }, 'observedAt: must not be later than the server time'],
    [{ observedAt: '2027-03-11T10:00:00Z' }, 'observedAt: must be at most 60 days old'],
    [{ observedAt: '0000-01-01T00:00:00Z' }, 'observedAt: must be at most 60 days old'],
    [{ observedAt: '2027-04-31T10:00:00Z' }, 'observedAt: Invalid ISO datetime'],
    [{ note: 'a\0b' }, 'note: must not contain a NUL character'],
    [{ category: 'locusts' }, 'category: Invalid option'],
    [{ severity: 4 }, 'severity: Invalid option: expected one of 1|2|3, received 4'],
    [{ latRounded: 91 }, 'latRounded: must be a number between -90 and 90, received 91'],
    [{ localId: '1' }, 'localId: Invalid GUID'],
    [{ installId: undefined }, 'installId: Invalid input'],
    [{ variety: 'ravece' }, 'variety: must be a variety of crop, received "ravece"'],
    [{ category: 'pest', suspectedRiskCode: 'olive_fly' }, 'must match crop and category'],
    [{ category: 'pest', suspectedRiskCode: 'botrytis' }, 'must match crop and category'],
    [{ crop: 'wheat', variety: 'merlot', suspectedRiskCode: 'botrytis' }, 'crop: Invalid option'],
  ])('returns 400 for %j and stores nothing', async (overrides, expectedDetail) => {
    const response = await postReport(createSubmissionFixture(overrides));

    expect(response.statusCode).toBe(400);
    expect(response.json().detail).toContain(expectedDetail);
    expect(await listRows('reportReceipts')).toEqual([]);
  });

  it('returns 400 for a note of 281 characters', async () => {
    const response = await postReport(createSubmissionFixture({ note: 'a'.repeat(281) }));

    expect(response.statusCode).toBe(400);
    expect(response.json().detail).toContain('note: must have at most 280 characters');
  });

  it.each([
    [400, 'truncated JSON', 'application/json', '{"category":'],
    [400, 'an empty body', 'application/json', ''],
    [400, 'null', 'application/json', 'null'],
    [400, 'an array', 'application/json', '[]'],
    [413, 'JSON above 16 KB', 'application/json', JSON.stringify({ note: 'a'.repeat(16_384) })],
    [415, 'XML', 'application/xml', '<report/>'],
  ])('returns a %i problem for %s', async (expectedStatus, _description, contentType, payload) => {
    const headers = { 'content-type': contentType };

    const response = await context.app.inject({
      method: 'POST',
      url: '/reports',
      headers,
      payload,
    });

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.headers['content-type']).toContain('application/problem+json');
  });
});
