import {
  createDraftFixture,
  flushRequests,
  listStoredReports,
  restartReportService,
  startReportService,
  submitReport,
  submitReports,
} from '../../support/mobile/reportDevice';

describe('submitReport', () => {
  it('sends only the fields of the contract, with the position rounded', async () => {
    const { reports, server } = await startReportService();

    const localId = await submitReport(reports, { note: ' Filari bassi\n' });

    expect(server.uploads[0].body).toEqual({
      installId: expect.any(String),
      localId,
      category: 'hail_damage',
      crop: 'vine',
      variety: null,
      suspectedRiskCode: null,
      severity: 3,
      note: 'Filari bassi',
      latRounded: 41.26,
      lonRounded: 14.6,
      observedAt: '2027-05-11T05:30:00.000Z',
    });
  });

  it('keeps the install id across a restart', async () => {
    const { device, reports, server } = await startReportService();

    await submitReport(reports);
    await submitReport(await restartReportService(device));

    expect(server.uploads[1].body.installId).toBe(server.uploads[0].body.installId);
  });

  it('stores a draft once when it is submitted twice concurrently', async () => {
    const { reports, server } = await startReportService();
    const draft = createDraftFixture();

    await Promise.all([reports.submitReport(draft), reports.submitReport(draft)]);
    await flushRequests();

    expect(listStoredReports(reports)).toHaveLength(1);
    expect(server.uploads).toHaveLength(1);
  });

  it('keeps the other reports when one stored report is corrupt', async () => {
    const { device, reports } = await startReportService({ isOnline: false });
    await submitReport(reports, { category: 'frost_damage' });
    await submitReport(reports, { category: 'pest' });
    const { items } = device.keyValueStorage;

    items.set('rugiada.reports', items.get('rugiada.reports').replace('frost_damage', 'corrupt'));

    expect(listStoredReports(await restartReportService(device))).toMatchObject([
      { category: 'pest' },
    ]);
  });
});

describe('photos', () => {
  it('uploads a photo with a timeout of 60 s', async () => {
    const { device, reports, server } = await startReportService();

    await submitReport(reports, { photoUri: await device.photos.pickPhoto() });

    expect(server.uploads).toMatchObject([
      { photo: 'file:///photos/photo-1.jpg', timeout: 60_000 },
    ]);
  });

  it('sends a report once, without its photo, when the file is missing', async () => {
    const { reports, server } = await startReportService();

    await submitReport(reports, { photoUri: 'missing.jpg' });

    expect(server.uploads).toMatchObject([{ photo: null }]);
    expect(listStoredReports(reports)).toMatchObject([{ status: 'sent' }]);
  });

  it('deletes only the files that no report uses', async () => {
    const { device, reports } = await startReportService({ isOnline: false });
    await submitReport(reports, { photoUri: await device.photos.pickPhoto() });
    await device.photos.pickPhoto();

    reports.deleteUnusedPhotos();

    expect(device.photos.listFileNames()).toEqual(['photo-1.jpg']);
  });
});

describe('daily limit', () => {
  it('counts queued reports', async () => {
    const { reports } = await startReportService({ isOnline: false });
    await submitReports(reports, 10);

    expect(await reports.submitReport(createDraftFixture())).toBe('daily_limit');
    expect(listStoredReports(reports)).toHaveLength(10);
  });

  it('accepts a repeated submission of the 10th report', async () => {
    const { reports } = await startReportService();
    await submitReports(reports, 9);
    const localId = await submitReport(reports);

    expect(await reports.submitReport(createDraftFixture({ localId }))).toBe('queued');
  });

  it('is not reset by deleting a report', async () => {
    const { reports } = await startReportService();
    await submitReports(reports, 9);

    await reports.deleteReport(await submitReport(reports));
    await flushRequests();

    expect(await reports.submitReport(createDraftFixture())).toBe('daily_limit');
  });

  it('is not reset by a restart', async () => {
    const { device, reports } = await startReportService();
    await submitReports(reports, 10);

    expect((await restartReportService(device)).isDailyLimitReached()).toBe(true);
  });

  it.each([
    ['2027-05-11T23:59:00+02:00', 'daily_limit'],
    ['2027-05-12T00:00:00+02:00', 'queued'],
  ])('at %s, returns %s for an 11th report', async (time, expectedResult) => {
    const { reports } = await startReportService();
    await submitReports(reports, 10);

    jest.setSystemTime(new Date(time));

    expect(await reports.submitReport(createDraftFixture())).toBe(expectedResult);
  });
});
