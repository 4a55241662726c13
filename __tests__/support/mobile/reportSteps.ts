import { act } from '@testing-library/react-native';

import { advanceTimers, pressControl, renderApp } from './renderApp';
import { createReportDevice, startReportService, submitReport } from './reportDevice';

export async function openReportForm() {
  await pressControl('tab', 'Reports');
  await pressControl('button', 'New');
}

/** Starts the app on a new device, opens New report and returns the device. */
export async function renderReportForm(deviceOptions = {}) {
  const device = await createReportDevice(deviceOptions);
  await renderApp(device);
  await openReportForm();
  return device;
}

/** Starts the app on a device that has sent one hail report with a photo, and returns the device. */
export async function renderAppWithSentReport() {
  const { device, reports } = await startReportService();
  await submitReport(reports, { photoUri: await device.photos.pickPhoto() });
  await renderApp(device);
  return device;
}

export async function fillHailReport() {
  await pressControl('radio', 'Hail');
  await pressControl('radio', '3 · Severe');
}

export async function sendHailReport() {
  await fillHailReport();
  await pressControl('button', 'Send report');
}

export async function deleteHailReport() {
  await pressControl('tab', 'Reports');
  await pressControl('button', 'Delete: Hail damage');
  await pressControl('button', 'Delete');
}

export async function setOnline(device, isOnline) {
  act(() => device.network.setOnline(isOnline));
  await advanceTimers();
}
