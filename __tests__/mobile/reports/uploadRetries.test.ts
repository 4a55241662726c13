import { createServices } from '@/services/createServices';

import {
  advanceMinutes,
  flushRequests,
  listStoredReports,
  restartReportService,
  startReportService,
  submitReport,
} from '../../support/mobile/reportDevice';

const MINUTES_PER_DAY = 1_440;

/** Returns the services after a report has failed on submission and on its 3 timed retries. */
async function exhaustBackoff() {
  const context = await startReportService();
  const attemptTimes = [];
  context.server.handlePost.mockImplementation(() => {
    attemptTimes.push(new Date().toISOString());
    return [503];
  });
  const localId = await submitReport(context.reports);
  await advanceMinutes(MINUTES_PER_DAY);
  return { ...context, attemptTimes, localId };
}

describe('backoff', () => {
  it('retries after 1, 5 and 30 minutes, and then stays queued', async () => {
    const { attemptTimes, reports } = await exhaustBackoff();

    expect(attemptTimes).toEqual([
      '2027-05-11T05:30:00.000Z',
      '2027-05-11T05:31:00.000Z',
      '2027-05-11T05:36:00.000Z',
      '2027-05-11T06:06:00.000Z',
    ]);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'queued', attempts: 4 }]);
  });

  it('marks a report as failed after the 5th attempt, made on app open', async () => {
    const { device } = await exhaustBackoff();

    const reports = await restartReportService(device);

    expect(listStoredReports(reports)).toMatchObject([
      { status: 'failed', failureReason: 'unreachable', attempts: 5 },
    ]);
  });

  it('restarts the backoff after a manual retry', async () => {
    const { localId, reports } = await exhaustBackoff();
    await reports.sendPendingRequests();

    await reports.retryReport(localId);
    await advanceMinutes(1);

    expect(listStoredReports(reports)).toMatchObject([{ status: 'queued', attempts: 2 }]);
  });

  it('makes no attempt while offline', async () => {
    const { reports, server } = await startReportService({ isOnline: false });

    await submitReport(reports);
    await advanceMinutes(MINUTES_PER_DAY);
    await reports.sendPendingRequests();

    expect(server.uploads).toEqual([]);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'queued', attempts: 0 }]);
  });

  it('does not bypass the backoff on reconnection', async () => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([503]);
    await submitReport(reports);

    await reports.sendDueRequests();

    expect(server.uploads).toHaveLength(1);
  });

  it('bypasses the backoff on reconnection when the app was opened offline', async () => {
    const { device, server } = await exhaustBackoff();
    device.network.setOnline(false);
    const reports = await restartReportService(device);

    device.network.setOnline(true);
    await reports.sendDueRequests();

    expect(server.uploads).toHaveLength(5);
  });

  it('sends a new report while an older one waits for its retry', async () => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([503]);

    await submitReport(reports);
    await submitReport(reports);

    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent' }, { status: 'queued' }]);
  });
});

describe('background task', () => {
  it('sends a report that was written offline, although the alert check fails', async () => {
    const { device, reports, server } = await startReportService({ isOnline: false });
    await submitReport(reports);
    device.network.setOnline(true);
    device.server.onGet('/alerts').networkError();

    await expect(createServices(device).runBackgroundTask()).rejects.toThrow('Network Error');

    expect(server.listReports()).toMatchObject([{ category: 'hail_damage' }]);
  });

  it('leaves the 5th attempt for the next app open', async () => {
    const { device, server } = await exhaustBackoff();

    await createServices(device).runBackgroundTask();

    expect(server.uploads).toHaveLength(4);
  });
});

describe('responses', () => {
  it.each([
    [400, 'rejected'],
    [413, 'rejected'],
    [415, 'rejected'],
    [429, 'daily_limit'],
  ])('does not retry automatically after a %i', async (status, failureReason) => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([status]);

    await submitReport(reports);
    await advanceMinutes(MINUTES_PER_DAY);
    await reports.sendPendingRequests();

    expect(server.uploads).toHaveLength(1);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'failed', failureReason }]);
  });

  it('keeps a report queued when a captive portal returns 200', async () => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([200, '<html>Sign in</html>']);

    await submitReport(reports);

    expect(listStoredReports(reports)).toMatchObject([{ status: 'queued', attempts: 1 }]);
  });
});

describe('no loss and no duplicate', () => {
  it('after a response is lost', async () => {
    const { reports, server } = await startReportService();
    server.dropNextResponse();

    await submitReport(reports);
    await advanceMinutes(1);

    expect(server.uploads).toHaveLength(2);
    expect(server.listReports()).toHaveLength(1);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent' }]);
  });

  it('after a restart during the upload', async () => {
    const { device, reports, server } = await startReportService();
    server.deferNextResponse();
    await submitReport(reports);

    const restartedReports = await restartReportService(device);

    expect(server.listReports()).toHaveLength(1);
    expect(listStoredReports(restartedReports)).toMatchObject([{ status: 'sent' }]);
  });

  it('after a return to the foreground during the upload', async () => {
    const { reports, server } = await startReportService();
    const sendResponse = server.deferNextResponse();
    await submitReport(reports);

    reports.sendPendingRequests();
    await flushRequests();
    sendResponse();
    await flushRequests();

    expect(server.uploads).toHaveLength(1);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent' }]);
  });

  it('after the write of the serverId fails', async () => {
    const { device, reports, server } = await startReportService();
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const sendResponse = server.deferNextResponse();
    await submitReport(reports);

    device.keyValueStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    sendResponse();
    await advanceMinutes(1);
    warnSpy.mockRestore();

    expect(server.uploads).toHaveLength(2);
    expect(server.listReports()).toHaveLength(1);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent' }]);
  });
});
