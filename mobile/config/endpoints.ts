import type { Endpoints } from '@/device/createDeviceAdapters';

export function getProductionEndpoints(): Endpoints {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return { apiUrl, forecastApiUrl: 'https://api.open-meteo.com' };
}
