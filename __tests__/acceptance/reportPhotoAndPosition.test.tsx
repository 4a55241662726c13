import { screen } from '@testing-library/react-native';

import { advanceTimers, pressControl } from '../support/mobile/renderApp';
import { renderReportForm, sendHailReport } from '../support/mobile/reportSteps';

describe('the photo of a report', () => {
  it.each([
    ['Take photo', 'camera'],
    ['Gallery', 'gallery'],
  ])('is uploaded after %s', async (buttonName, expectedSource) => {
    const { photos, reportServer } = await renderReportForm();

    await pressControl('button', buttonName);
    await sendHailReport();

    expect(photos.pickPhoto).toHaveBeenCalledWith(expectedSource);
    expect(reportServer.uploads).toMatchObject([{ photo: 'file:///photos/photo-1.jpg' }]);
  });

  it('stays on the phone while the report is queued', async () => {
    const { photos } = await renderReportForm({ isOnline: false });

    await pressControl('button', 'Gallery');
    await sendHailReport();
    await advanceTimers();

    expect(photos.listFileNames()).toEqual(['photo-1.jpg']);
    expect(screen.getByRole('img', { name: 'Attached photo' })).toBeVisible();
  });

  it('is not uploaded after its removal', async () => {
    const { reportServer } = await renderReportForm();
    await pressControl('button', 'Gallery');

    await pressControl('button', 'Remove the photo');
    await sendHailReport();

    expect(reportServer.uploads).toMatchObject([{ photo: null }]);
  });

  it('blocks submission while it is being resized', async () => {
    const { photos } = await renderReportForm();
    photos.pickPhoto.mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Gallery');

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('offers the system settings when the camera is denied', async () => {
    const { photos } = await renderReportForm();
    photos.requestCameraPermission.mockResolvedValue(false);

    await pressControl('button', 'Take photo');
    await pressControl('button', 'Open settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Camera not allowed/);
    expect(photos.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the image cannot be decoded', async () => {
    const { photos } = await renderReportForm();
    photos.pickPhoto.mockRejectedValue(new Error('Unsupported format'));

    await pressControl('button', 'Gallery');

    expect(screen.getByRole('alert')).toHaveTextContent(/Photo not added/);
  });
});

describe('the position of a report', () => {
  const GPS_POSITION = { lat: 41.008765, lon: 14.957891 };
  const FARM_COORDINATES = { latRounded: 41.26, lonRounded: 14.6 };

  it('is the GPS position rounded to two decimal places', async () => {
    const { location, reportServer } = await renderReportForm();
    location.getPosition.mockResolvedValue(GPS_POSITION);

    await pressControl('radio', 'Where I am now');
    await sendHailReport();

    expect(reportServer.listReports()).toMatchObject([{ latRounded: 41.01, lonRounded: 14.96 }]);
  });

  it('is the farm again after On my land is chosen', async () => {
    const { location, reportServer } = await renderReportForm();
    location.getPosition.mockResolvedValue(GPS_POSITION);
    await pressControl('radio', 'Where I am now');

    await pressControl('radio', 'On my land');
    await sendHailReport();

    expect(reportServer.listReports()).toMatchObject([FARM_COORDINATES]);
  });

  it('returns to the farm, and says so, when location is denied', async () => {
    const { location } = await renderReportForm();
    location.requestPermission.mockResolvedValue(false);

    await pressControl('radio', 'Where I am now');

    expect(screen.getByRole('radio', { name: 'On my land' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Location not allowed/);
  });

  it('blocks submission until the position request times out', async () => {
    const { location } = await renderReportForm();
    location.getPosition.mockReturnValue(new Promise(() => {}));

    await pressControl('radio', 'Where I am now');
    expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeDisabled();
    await advanceTimers(20_000);

    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });
});
