import { randomUUID } from 'node:crypto';

import AxiosMockAdapter from 'axios-mock-adapter';

import { createServices } from '@/services/createServices';
import { createHttpClient } from '@/services/http.service';

import { createProfileFixture, FIXTURE_TIME } from './bulletinFixtures';
import { createFakeAlertAdapters } from './fakeAlertAdapters';
import { createFakePhotoAdapter } from './fakePhotoAdapter';

function createFakeClock(initialTime) {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setTime: time => (currentTime = new Date(time)),
  };
}

export function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async key => void items.delete(key)),
  };
}

function createFakeNetwork(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/**
 * Returns fake adapters with `profile` (null for a fresh install) and `cachedBulletins` in storage.
 * `server` and `forecastServer` mock the two HTTP clients; an unmocked request gets a 404.
 * Starting the app or its services twice on one device simulates a restart.
 */
export async function createTestDevice({
  profile = createProfileFixture(),
  cachedBulletins = [],
  time = FIXTURE_TIME,
  isOnline = true,
  ...adapterOverrides
} = {}) {
  const apiClient = createHttpClient('http://api.test');
  const forecastClient = createHttpClient('http://forecast.test');
  const device = {
    clock: createFakeClock(time),
    keyValueStorage: createFakeKeyValueStorage(),
    apiClient,
    forecastClient,
    server: new AxiosMockAdapter(apiClient),
    forecastServer: new AxiosMockAdapter(forecastClient),
    network: createFakeNetwork(isOnline),
    location: {
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 41.256789, lon: 14.597654 })),
    },
    photos: createFakePhotoAdapter(),
    WebDocumentView: () => null,
    generateUuid: randomUUID,
    listSystemLanguages: () => ['en'],
    shareText: jest.fn(async () => undefined),
    ...createFakeAlertAdapters(),
    ...adapterOverrides,
  };

  const services = createServices(device);
  await services.profile.update(() => profile);
  for (const bulletin of cachedBulletins) {
    await services.bulletins.cache.update(bulletins => [
      ...bulletins,
      { ...bulletin, fetchedAt: bulletin.issuedAt },
    ]);
  }
  return device;
}

/** Starts the app's services without a React tree. */
export async function startServices(device) {
  const services = createServices(device);
  await services.storage.loadAll();
  return services;
}

export function serveBulletin(device, bulletin, alerts = []) {
  device.server.onGet('/bulletin').reply(200, bulletin);
  device.server.onGet('/alerts').reply(200, { issuedAt: bulletin.issuedAt, alerts });
}

export function listRequests(device, path) {
  return device.server.history.filter(request => request.url === path);
}
