import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

import englishStrings from './locales/native/en.json';

/** Loopback, the private IPv4 ranges of RFC 1918, and mDNS names. */
const LOCAL_HOSTNAME_PATTERN =
  /^(localhost|.+\.local|((10|127)\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+)$/;

const secureUrlSchema = z.url().startsWith('https://');
const localUrlSchema = z.url({ hostname: LOCAL_HOSTNAME_PATTERN }).startsWith('http://');

function assertValidApiUrl(apiUrl: string | undefined): void {
  // Expo CLI also evaluates this file before it loads .env files. It sets NODE_ENV when it loads them.
  if (apiUrl === undefined && process.env.NODE_ENV !== 'production') return;
  if (!secureUrlSchema.or(localUrlSchema).safeParse(apiUrl).success) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be the https:// URL of the bulletin server, or an http:// URL ' +
        `on the local network, received ${JSON.stringify(apiUrl)}`
    );
  }
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  assertValidApiUrl(apiUrl);
  const isLocalServer = localUrlSchema.safeParse(apiUrl).success;

  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        // These include NSMotionUsageDescription, which is never shown. expo-location links
        // CoreMotion, and App Store Connect rejects such a binary without that key (ITMS-90683).
        ...englishStrings.ios,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: isLocalServer },
        ...(isLocalServer && {
          NSLocalNetworkUsageDescription: 'This build connects to a server on your network.',
        }),
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'expo-build-properties',
        { android: { usesCleartextTraffic: isLocalServer }, ios: { enableSceneSupport: true } },
      ],
    ],
  };
}
