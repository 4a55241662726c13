import { PassThrough } from 'node:stream';

import {
  createImageFixture,
  createSubmissionFixture,
  setUpReportApp,
} from '../../support/reportFixtures';

const context = setUpReportApp();
const { listRows } = context;

const REPORT_JSON = JSON.stringify(createSubmissionFixture({ note: 'Già grandine 🍇' }));
const REPORT_PART = createPart('name="report"', REPORT_JSON);
const CLOSING_BOUNDARY = Buffer.from('--boundary--\r\n');

function createPart(headerSuffix, content) {
  const header = `--boundary\r\ncontent-disposition: form-data; ${headerSuffix}\r\n\r\n`;
  return Buffer.concat([header, content, '\r\n'].map(value => Buffer.from(value)));
}

/** Pads the JPEG with trailing zeros to `byteCount`. */
async function createPhotoPart(byteCount = 1000) {
  const photo = await createImageFixture().jpeg().toBuffer();
  return createPart('name="photo"; filename="photo.jpg"', Buffer.concat([photo], byteCount));
}

function postBody(payload, headers = {}) {
  return context.app.inject({
    method: 'POST',
    url: '/reports',
    headers: { 'content-type': 'multipart/form-data; boundary=boundary', ...headers },
    payload,
  });
}

function postParts(parts) {
  return postBody(Buffer.concat([...parts, CLOSING_BOUNDARY]));
}

describe('a multipart POST /reports', () => {
  it.each([
    ['a field without a content type', 'name="report"'],
    ['an application/json field', 'name="report"\r\ncontent-type: application/json'],
    ['a file', 'name="report"; filename="report.json"\r\ncontent-type: application/octet-stream'],
  ])('accepts the report part as %s', async (_description, headerSuffix) => {
    await postParts([createPart(headerSuffix, REPORT_JSON), await createPhotoPart()]);

    expect(await listRows('reports')).toMatchObject([{ note: 'Già grandine 🍇' }]);
    expect(await listRows('reportPhotos')).toHaveLength(1);
  });

  it('accepts the photo before the report', async () => {
    await postParts([await createPhotoPart(), REPORT_PART]);

    expect(await listRows('reportPhotos')).toHaveLength(1);
  });

  it('accepts a report without a photo', async () => {
    expect((await postParts([REPORT_PART])).statusCode).toBe(201);
  });

  it('accepts a photo of exactly 5 MB', async () => {
    expect((await postParts([REPORT_PART, await createPhotoPart(5_242_880)])).statusCode).toBe(201);
  });

  it('returns 413 for a photo one byte above 5 MB', async () => {
    const response = await postParts([REPORT_PART, await createPhotoPart(5_242_881)]);

    expect(response.json()).toMatchObject({
      status: 413,
      detail: 'photo: must have at most 5242880 bytes',
    });
  });

  it('returns 413 for an oversized Content-Length before the body arrives', async () => {
    const response = await postBody(new PassThrough(), { 'content-length': '50000000' });

    expect(response.json()).toMatchObject({
      status: 413,
      detail: 'photo: must have at most 5242880 bytes, received Content-Length 50000000',
    });
  });

  it.each([
    [400, 'report: must be valid JSON', [createPart('name="report"', '{"crop":')]],
    [400, 'crop: Invalid option', [createPart('name="report"', '{"crop":"wheat"}')]],
    [400, 'must have a part named report', [createPart('name="photo"', 'a')]],
    [
      400,
      'named report or photo, received "image"',
      [REPORT_PART, createPart('name="image"', 'a')],
    ],
    [400, 'report: must occur once', [REPORT_PART, REPORT_PART]],
    [400, 'of 1 or 2 parts', [REPORT_PART, REPORT_PART, REPORT_PART]],
    [
      413,
      'report: must have at most 16384 bytes',
      [createPart('name="report"', ' '.repeat(16_385))],
    ],
  ])('returns %i with the detail: %s', async (expectedStatus, expectedDetail, parts) => {
    const response = await postParts(parts);

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().detail).toContain(expectedDetail);
  });

  it('returns 400 when the content type has no boundary', async () => {
    const response = await postBody(REPORT_PART, { 'content-type': 'multipart/form-data' });

    expect(response.statusCode).toBe(400);
  });

  it('returns 400 and stores nothing when the body ends inside the photo', async () => {
    const response = await postBody(Buffer.concat([REPORT_PART, await createPhotoPart()]));

    expect(response.statusCode).toBe(400);
    expect(await listRows('reportReceipts')).toEqual([]);
  });
});
