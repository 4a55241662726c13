import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

import { createTestDevice, serveBulletin } from './testDevice';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTimers(durationMs = 1_000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `device`, waits for its first requests and returns its services. */
export async function renderApp(device) {
  const services = createServices(device);
  render(<App services={services} />);
  await screen.findAllByText('Rugiada');
  await advanceTimers();
  return services;
}

/** Starts the app on a new device whose server returns `bulletin`, and returns that device. */
export async function renderAppWithBulletin(bulletin, deviceOptions = {}) {
  const device = await createTestDevice(deviceOptions);
  serveBulletin(device, bulletin);
  await renderApp(device);
  return device;
}

/** Presses the control with this role and accessible name, and lets its effects finish. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function returnToForeground() {
  for (const status of ['background', 'active']) {
    act(() => appStateListeners.forEach(listener => listener(status)));
    await advanceTimers();
  }
}
