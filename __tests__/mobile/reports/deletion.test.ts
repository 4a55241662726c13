import {
  advanceMinutes,
  flushRequests,
  listStoredReports,
  restartReportService,
  startReportService,
  submitReport,
} from '../../support/mobile/reportDevice';
import { listRequests } from '../../support/mobile/testDevice';

async function deleteReport(reports, localId) {
  await reports.deleteReport(localId);
  await flushRequests();
}

describe('deleteReport', () => {
  it('removes only that report from the server and the phone', async () => {
    const { reports, server } = await startReportService();
    await submitReport(reports, { category: 'pest' });

    await deleteReport(reports, await submitReport(reports));

    expect(server.listReports()).toMatchObject([{ category: 'pest' }]);
    expect(listStoredReports(reports)).toMatchObject([{ category: 'pest' }]);
  });

  it('erases the note and the photo before the withdrawal is sent', async () => {
    const { device, reports } = await startReportService();
    const photoUri = await device.photos.pickPhoto();
    const localId = await submitReport(reports, { note: 'Filari bassi', photoUri });
    device.network.setOnline(false);

    await deleteReport(reports, localId);

    expect(listStoredReports(reports)).toMatchObject([{ isDeleted: true, note: '' }]);
    expect(device.photos.listFileNames()).toEqual([]);
  });

  it('never sends a report that was written and deleted offline', async () => {
    const { device, reports } = await startReportService({ isOnline: false });
    await deleteReport(reports, await submitReport(reports));

    device.network.setOnline(true);
    await restartReportService(device);

    expect(device.server.history).toHaveLength(0);
  });

  it('withdraws a report deleted offline when the app is next opened online', async () => {
    const { device, reports, server } = await startReportService();
    const localId = await submitReport(reports);
    device.network.setOnline(false);
    await deleteReport(reports, localId);

    device.network.setOnline(true);
    const restartedReports = await restartReportService(device);

    expect(server.listReports()).toEqual([]);
    expect(listStoredReports(restartedReports)).toEqual([]);
  });

  it('withdraws a report deleted during its upload', async () => {
    const { reports, server } = await startReportService();
    const sendResponse = server.deferNextResponse();
    await deleteReport(reports, await submitReport(reports));

    sendResponse();
    await flushRequests();

    expect(server.listReports()).toEqual([]);
    expect(listStoredReports(reports)).toEqual([]);
  });

  it('withdraws a report whose response was lost', async () => {
    const { reports, server } = await startReportService();
    server.dropNextResponse();

    await deleteReport(reports, await submitReport(reports));

    expect(server.listReports()).toEqual([]);
    expect(listStoredReports(reports)).toEqual([]);
  });

  it('ends the withdrawal when the repeated POST is refused', async () => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([503]).mockReturnValueOnce([429]);

    await deleteReport(reports, await submitReport(reports));

    expect(listStoredReports(reports)).toEqual([]);
  });

  it('does not repeat the POST of a refused report', async () => {
    const { reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([429]);

    await deleteReport(reports, await submitReport(reports));

    expect(server.uploads).toHaveLength(1);
  });

  it('ends the withdrawal on a 404', async () => {
    const { reports, server } = await startReportService();
    server.handleDelete.mockReturnValueOnce([404]);

    await deleteReport(reports, await submitReport(reports));

    expect(listStoredReports(reports)).toEqual([]);
  });

  it('retries a withdrawal beyond 5 attempts', async () => {
    const { reports, server } = await startReportService();
    server.handleDelete.mockReturnValue([503]);
    await deleteReport(reports, await submitReport(reports));

    await advanceMinutes(36);
    await reports.sendPendingRequests();
    await reports.sendPendingRequests();

    expect(server.handleDelete).toHaveBeenCalledTimes(6);
  });
});

describe('withdrawReports', () => {
  it('repeats a POST without the note and the photo', async () => {
    const { device, reports, server } = await startReportService();
    server.dropNextResponse();
    const photoUri = await device.photos.pickPhoto();
    await submitReport(reports, { note: 'Filari bassi', photoUri });

    await reports.withdrawReports('all');

    expect(server.uploads[1]).toMatchObject({ body: { note: '' }, photo: null });
  });

  it('counts and keeps the reports that it could not withdraw', async () => {
    const { reports, server } = await startReportService();
    await submitReport(reports);
    await submitReport(reports);
    server.handleDelete.mockReturnValueOnce([503]);

    expect(await reports.withdrawReports('all')).toBe(1);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent', isDeleted: false }]);
  });
});

describe('deleteLocalData', () => {
  it('aborts an upload', async () => {
    const { deleteLocalData, device, reports, server } = await startReportService();
    server.deferNextResponse();
    await submitReport(reports);

    await deleteLocalData();

    expect(listRequests(device, '/reports')[0].signal.aborted).toBe(true);
  });

  it('leaves the storage empty when a response arrives afterwards', async () => {
    const { deleteLocalData, device, reports, server } = await startReportService();
    const sendResponse = server.deferNextResponse();
    await submitReport(reports);

    await deleteLocalData();
    sendResponse();
    await advanceMinutes(60);

    expect([...device.keyValueStorage.items.keys()]).toEqual([]);
  });

  it('cancels a scheduled retry', async () => {
    const { deleteLocalData, reports, server } = await startReportService();
    server.handlePost.mockReturnValueOnce([503]);
    await submitReport(reports);

    await deleteLocalData();

    expect(jest.getTimerCount()).toBe(0);
  });

  it("clears the photo picker's cache", async () => {
    const { deleteLocalData, device } = await startReportService();

    await deleteLocalData();

    expect(device.photos.clearPickerCache).toHaveBeenCalled();
  });

  it('gives the next report a new install id', async () => {
    const { deleteLocalData, reports, server } = await startReportService();
    await submitReport(reports);

    await deleteLocalData();
    await submitReport(reports);

    expect(server.uploads[1].body.installId).not.toBe(server.uploads[0].body.installId);
  });
});
