import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Share } from 'react-native';

import { createHttpClient } from '@/services/http.service';

import type { Adapters } from './adapters';
import { createAlertAdapters } from './createAlertAdapters';
import { locationAdapter } from './location';
import { networkAdapter } from './network';
import { photoAdapter } from './photos';
import { WebDocumentView } from './WebDocumentView';

export interface Endpoints {
  apiUrl: string;
  forecastApiUrl: string;
}

export function createDeviceAdapters({ apiUrl, forecastApiUrl }: Endpoints): Adapters {
  return {
    clock: { getCurrentTime: () => new Date() },
    keyValueStorage: AsyncStorage,
    apiClient: createHttpClient(apiUrl),
    forecastClient: createHttpClient(forecastApiUrl),
    network: networkAdapter,
    location: locationAdapter,
    photos: photoAdapter,
    WebDocumentView,
    generateUuid: randomUUID,
    listSystemLanguages: () => getLocales().map(locale => locale.languageCode),
    shareText: message => Share.share({ message }),
    ...createAlertAdapters(),
  };
}
