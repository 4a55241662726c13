import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createReportForm } from './reportForm';
import { createTestApp } from './testApp';
import { setUpTestClock } from './testClock';
import { setUpTestDatabase } from './testDatabase';

export const CURRENT_TIME = new Date('2027-05-11T10:00:00Z');
export const INSTALL_ID = '3f0c8a52-6d1e-4b7a-9c35-0e8f2d4a7b61';

/** A body of `POST /reports`: hail in Guardia Sanframondi, one hour before `CURRENT_TIME`. */
export function createSubmissionFixture(overrides = {}) {
  return {
    installId: INSTALL_ID,
    localId: randomUUID(),
    category: 'hail_damage',
    crop: 'vine',
    severity: 2,
    latRounded: 41.25,
    lonRounded: 14.6,
    observedAt: '2027-05-11T09:00:00.000Z',
    ...overrides,
  };
}

/** The stored form of `createSubmissionFixture`. */
export function createReportRowFixture(overrides = {}) {
  return {
    publicId: randomUUID(),
    observedAt: '2027-05-11T09:00:00.000Z',
    lat: 41.25,
    lon: 14.6,
    municipality: 'Guardia Sanframondi',
    category: 'hail_damage',
    crop: 'vine',
    variety: null,
    suspectedRiskCode: null,
    severity: 2,
    note: '',
    ...overrides,
  };
}

export function createImageFixture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

/** A test database with shortcuts for the report tables. */
export function setUpReportDatabase() {
  const context = setUpTestDatabase();
  return Object.assign(context, {
    listRows: tableName => context.database.selectFrom(tableName).selectAll().execute(),
    insertReports: overridesList =>
      context.database
        .insertInto('reports')
        .values(overridesList.map(createReportRowFixture))
        .execute(),
    insertPhoto: (publicId, jpeg = Buffer.from('jpeg')) =>
      context.database.insertInto('reportPhotos').values({ publicId, jpeg }).execute(),
  });
}

/** Gives each test a new app at `CURRENT_TIME`, and shortcuts for the report routes. */
export function setUpReportApp(environment = {}) {
  const context = Object.assign(setUpReportDatabase(), {
    app: undefined,
    clock: setUpTestClock(CURRENT_TIME),
    postReport: payload => context.app.inject({ method: 'POST', url: '/reports', payload }),
    postReportWithPhoto: (submission, photo) =>
      context.postReport(createReportForm(submission, photo)),
    deleteReport: serverId => context.app.inject({ method: 'DELETE', url: `/reports/${serverId}` }),
    getNearbyReports: (query = 'lat=41.25&lon=14.6') =>
      context.app.inject(`/reports/nearby?${query}`),
  });

  beforeEach(() => {
    context.app = createTestApp({ ...context, environment });
  });
  afterEach(() => context.app.close());

  return context;
}
