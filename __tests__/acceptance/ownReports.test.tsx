import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, returnToForeground } from '../support/mobile/renderApp';
import {
  deleteHailReport,
  openReportForm,
  renderAppWithSentReport,
  renderReportForm,
  sendHailReport,
  setOnline,
} from '../support/mobile/reportSteps';

async function sendHailReportWithResponse(status) {
  const device = await renderReportForm();
  device.reportServer.handlePost.mockReturnValueOnce([status]);
  await sendHailReport();
  return device;
}

describe('My reports', () => {
  it('queues a hail report offline, and sends it when the app is opened online', async () => {
    const device = await renderReportForm({ isOnline: false });
    await sendHailReport();
    expect(screen.getByText('Queued')).toBeVisible();

    screen.unmount();
    device.network.setOnline(true);
    await renderApp(device);
    await pressControl('tab', 'Reports');

    expect(screen.getByText('Sent')).toBeVisible();
    expect(device.reportServer.listReports()).toMatchObject([{ category: 'hail_damage' }]);
  });

  it('sends a queued report on reconnection', async () => {
    const device = await renderReportForm({ isOnline: false });
    await sendHailReport();

    await setOnline(device, true);

    expect(screen.getByText('Sent')).toBeVisible();
  });

  it('shows the time of the next attempt after a server error', async () => {
    await sendHailReportWithResponse(500);

    expect(screen.getByText('Next try at 7:31')).toBeVisible();
  });

  it('bypasses the backoff on a return to the foreground', async () => {
    await sendHailReportWithResponse(500);

    await returnToForeground();

    expect(screen.getByText('Sent')).toBeVisible();
  });

  it("keeps the backoff on a return from the next report's camera", async () => {
    const { reportServer } = await sendHailReportWithResponse(500);
    await openReportForm();

    await returnToForeground();

    expect(reportServer.uploads).toHaveLength(1);
  });

  it('shows the limit message after a 429', async () => {
    await sendHailReportWithResponse(429);

    expect(screen.getByText('Failed')).toBeVisible();
    expect(screen.getByText(/limit of 10 reports a day/)).toBeVisible();
  });

  it('sends a failed report on Retry', async () => {
    await sendHailReportWithResponse(429);

    await pressControl('button', 'Retry');

    expect(screen.getByText('Sent')).toBeVisible();
  });

  it('is shown after a report is written from Nearby', async () => {
    await renderAppWithSentReport();
    await pressControl('tab', 'Reports');
    await pressControl('tab', 'Nearby');

    await pressControl('button', 'New');
    await sendHailReport();

    expect(screen.getByRole('tab', { name: 'My reports' })).toBeSelected();
  });

  it('deletes a sent report from the list and the server', async () => {
    const { reportServer } = await renderAppWithSentReport();

    await deleteHailReport();

    expect(screen.getByText('No reports yet')).toBeVisible();
    expect(reportServer.listReports()).toEqual([]);
  });

  it('keeps a report when its deletion is cancelled', async () => {
    await renderAppWithSentReport();
    await pressControl('tab', 'Reports');

    await pressControl('button', 'Delete: Hail damage');
    await pressControl('button', 'Cancel');

    expect(screen.getByText('Hail damage')).toBeVisible();
  });

  it('says that a report deleted offline is still to be withdrawn', async () => {
    await setOnline(await renderAppWithSentReport(), false);

    await deleteHailReport();

    expect(screen.getByText('1 deleted report is still to be withdrawn.')).toBeVisible();
  });
});
