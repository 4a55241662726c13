import { randomUUID } from 'node:crypto';

import { addStation } from '@rugiada/server/stations/stationRepository';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { createImageFixture, createSubmissionFixture } from '../support/reportFixtures';
import { createReportForm } from '../support/reportForm';
import { STATION_SITE } from '../support/stationFixtures';
import { DISTRICT_CELL, setUpTestWeatherServer } from '../support/testWeatherServer';

jest.setTimeout(120_000);

const CURRENT_TIME = '2027-01-02T06:30:00Z';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const server = setUpTestWeatherServer(CURRENT_TIME);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.constantFrom('', ' ', '\0', '-0', '1e999', '1.5', '0x10', '__proto__', "'", '%', '\ud800'),
  fc.constantFrom('9'.repeat(400), `0.${'0'.repeat(60)}1`, 'x'.repeat(20_000)),
  fc.constantFrom('0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '9999-12-31T23:59:59-23:59'),
  fc.constantFrom('2027-01-01T00:00:00+23:59', '0001-01-01 00:00:00', '2027-13-45 25:61:61')
);
const valueArbitrary = fc.oneof(textArbitrary, fc.double(), fc.jsonValue());

/** Generates `validFields` with one field replaced. */
function createCorruptionArbitrary(validFields, replacementArbitrary) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validFields)), replacementArbitrary)
    .map(([name, value]) => ({ ...validFields, [name]: value }));
}

function createQueryArbitrary(validFields) {
  const query = createCorruptionArbitrary(validFields, textArbitrary).map(
    fields => `${new URLSearchParams(fields)}`
  );
  const repeatedQuery = query.map(text => `${text}&${text}`);
  return fc.oneof({ arbitrary: query, weight: 8 }, repeatedQuery, fc.webQueryParameters());
}

/** Generates `validBytes` with one byte replaced, or truncated. */
function createBytesArbitrary(validBytes: Buffer) {
  const index = fc.nat(validBytes.length - 1);
  return fc.oneof(
    index.map(length => validBytes.subarray(0, length)),
    fc
      .tuple(index, fc.nat(255))
      .map(([offset, byte]) => Buffer.from(validBytes).fill(byte, offset, offset + 1))
  );
}

function assertNoServerError(inputArbitrary, createRequest) {
  return fc.assert(
    fc.asyncProperty(inputArbitrary, async input => {
      const response = await server.app.inject(createRequest(input));
      expect(response.statusCode).not.toBe(500);
    })
  );
}

function createPostRequest(url, contentType, payload) {
  return { method: 'POST', url, headers: { 'content-type': contentType }, payload };
}

function createReport() {
  const optionalFields = { note: '', variety: null, suspectedRiskCode: null };
  return createSubmissionFixture({
    installId: randomUUID(),
    observedAt: CURRENT_TIME,
    ...optionalFields,
  });
}

it.each([
  ['/bulletin', { lang: 'it' }],
  ['/alerts', { lang: 'it' }],
  ['/reports/nearby', { radiusKm: '15', days: '14' }],
  ['/health', {}],
])('GET %s handles malformed queries', (path, fields) =>
  assertNoServerError(
    createQueryArbitrary({ lat: '41.26', lon: '14.60', ...fields }),
    query => `${path}?${query}`
  )
);

it('GET /alerts handles malformed headers', () => {
  const validHeaders = { 'accept-encoding': 'gzip', 'if-none-match': '""', 'x-forwarded-for': '' };
  const header = fc.oneof(fc.string(), fc.ipV6(), fc.constantFrom('fe80::1%eth0', 'gzip;q=', ','));

  return assertNoServerError(createCorruptionArbitrary(validHeaders, header), headers => ({
    url: '/alerts?lat=41.26&lon=14.60',
    headers,
  }));
});

it.each([
  ['DELETE', '/reports/'],
  ['POST', '/stations/ecowitt/'],
  ['GET', '/'],
])('%s %s handles malformed path parameters', (method, path) =>
  assertNoServerError(
    fc.oneof(fc.webSegment(), fc.constantFrom('%', '%00', '%ff', 'x'.repeat(5_000))),
    segment => ({ method, url: `${path}${segment}`, payload: {} })
  )
);

describe('POST /reports', () => {
  it('handles malformed fields', () =>
    assertNoServerError(
      fc.tuple(fc.constantFrom(...Object.keys(createReport())), valueArbitrary),
      ([name, value]) => ({
        method: 'POST',
        url: '/reports',
        payload: { ...createReport(), [name]: value },
      })
    ));

  it.each(['application/json', 'text/plain', 'multipart/form-data', 'image/jpeg', ';'])(
    'handles any body as %s',
    contentType =>
      assertNoServerError(fc.oneof(textArbitrary, fc.json()), payload =>
        createPostRequest('/reports', contentType, payload)
      )
  );

  it('handles corrupt photos', async () =>
    assertNoServerError(
      createBytesArbitrary(await createImageFixture().jpeg().toBuffer()),
      photo => ({
        method: 'POST',
        url: '/reports',
        payload: createReportForm(createReport(), photo),
      })
    ));

  it('handles corrupt multipart bodies', async () => {
    const encodedForm = new Response(createReportForm(createReport(), 'photo'));
    const validBody = Buffer.from(await encodedForm.arrayBuffer());

    await assertNoServerError(createBytesArbitrary(validBody), payload =>
      createPostRequest('/reports', encodedForm.headers.get('content-type'), payload)
    );
  });
});

describe('station uploads', () => {
  const queryArbitrary = createQueryArbitrary({
    dateutc: 'now',
    tempf: '50',
    humidity: '80',
    windspeedmph: '3',
    windgustmph: '6',
    dailyrainin: '0.1',
  });
  let token;

  beforeEach(async () => {
    ({ token } = await addStation(server.storage.database, STATION_SITE));
  });

  it('handles malformed Ecowitt forms', () =>
    assertNoServerError(queryArbitrary, form =>
      createPostRequest(`/stations/ecowitt/${token}`, 'application/x-www-form-urlencoded', form)
    ));

  it('handles malformed Weather Underground queries', () =>
    assertNoServerError(queryArbitrary, query => {
      // The server stores only a reading that is newer than the last one.
      server.clock.setCurrentTime(server.clock.getCurrentTime().getTime() + 60_000);
      return `/weatherstation/updateweatherstation.php?PASSWORD=${token}&${query}`;
    }));
});

it('ingests malformed provider responses without an unexpected error', () => {
  const path = fc.constantFrom(
    ...['elevation', 'utc_offset_seconds', 'hourly', 'hourly.time', 'hourly.time.0'],
    ...['hourly.precipitation', 'hourly.precipitation.0', 'hourly.temperature_2m.0']
  );

  return fc.assert(
    fc.asyncProperty(path, valueArbitrary, async (corruptedPath, value) => {
      await server.storage.database.deleteFrom('weatherCells').execute();
      server.weatherApi.intercept(({ body }) => ({
        body: JSON.stringify(set(JSON.parse(body), corruptedPath, value)),
      }));

      expect(await server.app.ingestion.ingestCells([DISTRICT_CELL])).toMatch(/complete$/);
    }),
    {
      numRuns: 30,
      examples: [
        ['hourly.precipitation.0', 1e-60],
        ['elevation', 1e60],
      ],
    }
  );
});
