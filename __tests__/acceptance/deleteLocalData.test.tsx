import { screen } from '@testing-library/react-native';

import { advanceTimers, pressControl } from '../support/mobile/renderApp';
import {
  deleteHailReport,
  renderAppWithSentReport,
  setOnline,
} from '../support/mobile/reportSteps';

const SETUP_TITLE = 'Where is your land?';

async function openDialog() {
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Delete all local data');
}

async function deleteAllData() {
  await openDialog();
  await pressControl('button', 'Delete all');
}

async function withdrawAndDeleteAllData() {
  await openDialog();
  await pressControl('checkbox', /Withdraw my sent report/);
  await pressControl('button', 'Delete all');
}

describe('Delete all local data', () => {
  it('returns to Setup, after which no reports are listed', async () => {
    await renderAppWithSentReport();

    await deleteAllData();
    expect(screen.getByText(SETUP_TITLE)).toBeVisible();
    await pressControl('button', 'Use my location');
    await pressControl('checkbox', 'Garden');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Not now');
    await pressControl('tab', 'Reports');

    expect(screen.getByText('No reports yet')).toBeVisible();
  });

  it('leaves no stored value and no photo', async () => {
    const { keyValueStorage, photos } = await renderAppWithSentReport();

    await deleteAllData();

    expect([...keyValueStorage.items.keys()]).toEqual([]);
    expect(photos.listFileNames()).toEqual([]);
  });

  it('leaves sent reports on the server by default', async () => {
    const { reportServer } = await renderAppWithSentReport();

    await deleteAllData();

    expect(reportServer.listReports()).toHaveLength(1);
  });

  it('withdraws sent reports on request', async () => {
    const { reportServer } = await renderAppWithSentReport();

    await withdrawAndDeleteAllData();

    expect(reportServer.listReports()).toEqual([]);
    expect(screen.getByText(SETUP_TITLE)).toBeVisible();
  });

  it('keeps everything when a withdrawal fails and the user cancels', async () => {
    const { reportServer } = await renderAppWithSentReport();
    reportServer.handleDelete.mockReturnValue([503]);

    await withdrawAndDeleteAllData();
    expect(screen.getByText('1 report was not withdrawn')).toBeVisible();
    await pressControl('button', 'Cancel');
    await pressControl('tab', 'Reports');

    expect(screen.getByText('Sent')).toBeVisible();
  });

  it('deletes the data offline after a second confirmation', async () => {
    await setOnline(await renderAppWithSentReport(), false);

    await withdrawAndDeleteAllData();
    await pressControl('button', 'Delete anyway');

    expect(screen.getByText(SETUP_TITLE)).toBeVisible();
  });

  it('warns about an earlier deletion that has not reached the server', async () => {
    await setOnline(await renderAppWithSentReport(), false);
    await deleteHailReport();

    await deleteAllData();

    expect(screen.getByText('1 report was not withdrawn')).toBeVisible();
  });

  it('keeps the profile when the user cancels during a slow withdrawal', async () => {
    const { keyValueStorage, reportServer } = await renderAppWithSentReport();
    reportServer.handleDelete.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 10_000, [204]))
    );
    await withdrawAndDeleteAllData();

    await pressControl('button', 'Cancel');
    await advanceTimers(10_000);

    expect(keyValueStorage.items.has('rugiada.profile')).toBe(true);
  });

  it('shows an error when the storage cannot be cleared', async () => {
    const { keyValueStorage } = await renderAppWithSentReport();
    keyValueStorage.removeItem.mockRejectedValue(new Error('I/O error'));

    await deleteAllData();

    expect(screen.getByText('Some data was not deleted. Try again.')).toBeVisible();
  });
});
