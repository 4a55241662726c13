import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { AlertAdapters } from '@/services/alerts/alertAdapters';
import type { KeyValueStorage } from '@/services/storage.service';

import type { LocationAdapter } from './location';
import type { NetworkAdapter } from './network';
import type { PhotoAdapter } from './photos';
import type { WebDocumentViewProps } from './WebDocumentView';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything that the app needs from its environment. Each entry point supplies its own set. */
export interface Adapters extends AlertAdapters {
  clock: Clock;
  keyValueStorage: KeyValueStorage;
  /** Client of the bulletin server. */
  apiClient: AxiosInstance;
  /** Client of Open-Meteo, for the 3-day fallback forecast. */
  forecastClient: AxiosInstance;
  network: NetworkAdapter;
  location: LocationAdapter;
  photos: PhotoAdapter;
  WebDocumentView: ComponentType<WebDocumentViewProps>;
  generateUuid(): string;
  /** Returns the phone's language codes in order of preference. */
  listSystemLanguages(): (string | null)[];
  shareText(text: string): Promise<unknown>;
}
