import { randomUUID } from 'node:crypto';

import { createBulletinFixture, FIXTURE_TIME } from './bulletinFixtures';
import { createFakeReportServer } from './fakeReportServer';
import { createTestDevice, serveBulletin, startServices } from './testDevice';

export function createDraftFixture(overrides = {}) {
  return {
    localId: randomUUID(),
    category: 'hail_damage',
    crop: 'vine',
    variety: null,
    suspectedRiskCode: null,
    severity: 3,
    note: '',
    photoUri: null,
    position: { lat: 41.256789, lon: 14.597654 },
    ...overrides,
  };
}

/** Returns a test device with a `reportServer`, and a clock that follows Jest's fake timers. */
export async function createReportDevice(options = {}) {
  jest.useFakeTimers({ now: new Date(FIXTURE_TIME) });
  const device = await createTestDevice({
    clock: { getCurrentTime: () => new Date() },
    ...options,
  });
  serveBulletin(device, createBulletinFixture());
  return { ...device, reportServer: createFakeReportServer(device.server) };
}

/** Runs the timers of the next `minuteCount` minutes, and the requests that follow from them. */
export async function advanceMinutes(minuteCount) {
  await jest.advanceTimersByTimeAsync(minuteCount * 60_000);
}

export function flushRequests() {
  return advanceMinutes(0);
}

/** Submits a report through the report service, and returns its `localId` after one attempt. */
export async function submitReport(reports, overrides = {}) {
  const draft = createDraftFixture(overrides);
  await reports.submitReport(draft);
  await flushRequests();
  return draft.localId;
}

export async function submitReports(reports, reportCount) {
  for (let index = 0; index < reportCount; index += 1) {
    await submitReport(reports);
  }
}

/** Starts the services, without a React tree, on a new device. */
export async function startReportService(options = {}) {
  const device = await createReportDevice(options);
  const { reports, deleteLocalData } = await startServices(device);
  return { device, reports, deleteLocalData, server: device.reportServer };
}

/** Kills the running app and opens it again. Returns the new report service. */
export async function restartReportService(device) {
  jest.clearAllTimers();
  const { reports } = await startServices(device);
  await reports.sendPendingRequests();
  return reports;
}

export function listStoredReports(reports) {
  return reports.state.getValue().reports;
}
