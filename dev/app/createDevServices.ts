import { Platform } from 'react-native';

import type { Adapters } from '@/device/adapters';
import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { createServices, type Services } from '@/services/createServices';

import { browserPhotoAdapter } from './browser/browserPhotos';
import { IframeDocumentView } from './browser/IframeDocumentView';
import { createDevAlertAdapters } from './createDevAlertAdapters';
import { getDevApiUrl, loadDevSettings } from './devSession';

/** Replacements for what a browser lacks. */
const BROWSER_ADAPTERS: Partial<Adapters> = {
  WebDocumentView: IframeDocumentView,
  photos: browserPhotoAdapter,
  shareText: async text => window.alert(text),
};

export async function createDevServices(): Promise<Services> {
  const apiUrl = getDevApiUrl();
  const { clockOffsetMs, forecastApiUrl } = await loadDevSettings(apiUrl);
  return createServices({
    ...createDeviceAdapters({ apiUrl, forecastApiUrl }),
    ...createDevAlertAdapters(apiUrl),
    ...(Platform.OS === 'web' && BROWSER_ADAPTERS),
    clock: { getCurrentTime: () => new Date(Date.now() + clockOffsetMs) },
  });
}
