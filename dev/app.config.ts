import type { ExpoConfig } from 'expo/config';

import appConfig from '../mobile/app.json';

const config: ExpoConfig = {
  name: 'Rugiada (dev)',
  slug: 'rugiada-dev',
  version: appConfig.expo.version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiPort: process.env.RUGIADA_API_PORT },
};

export default config;
