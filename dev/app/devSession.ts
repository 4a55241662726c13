import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createStorageService } from '@/services/storage.service';

import { devSessionSchema } from '../protocol';

const SESSION_TIMEOUT_MS = 3_000;

const devSettingsSchema = z.object({ clockOffsetMs: z.number(), forecastApiUrl: z.string() });

type DevSettings = z.infer<typeof devSettingsSchema>;

/** The dev server runs on the host that served the bundle. `?apiPort=` selects another one. */
export function getDevApiUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`
  );
  const apiPort = bundleUrl.searchParams.get('apiPort') ?? Constants.expoConfig?.extra?.apiPort;
  return `http://${bundleUrl.hostname}:${apiPort}`;
}

/** Reads the dev server's clock and weather address. Offline, it returns those of the last start. */
export async function loadDevSettings(apiUrl: string): Promise<DevSettings> {
  const settings = createStorageService(AsyncStorage).defineValue({
    key: 'devSettings',
    schema: devSettingsSchema,
    defaultValue: { clockOffsetMs: 0, forecastApiUrl: apiUrl },
  });
  try {
    const response = await axios.get<unknown>(`${apiUrl}/dev/session`, {
      timeout: SESSION_TIMEOUT_MS,
    });
    const { currentTime, forecastApiUrl } = devSessionSchema.parse(response.data);
    await settings.update(() => ({
      clockOffsetMs: Date.parse(currentTime) - Date.now(),
      forecastApiUrl,
    }));
  } catch (error) {
    console.warn(`The dev server at ${apiUrl} did not respond`, error);
    await settings.load();
  }
  return settings.getValue();
}
