/** Returns the server settings that replace every weather provider with the fake at `url`. */
export function createProviderEnvironment(url: string): Record<string, string> {
  return {
    OPEN_METEO_FORECAST_URL: url,
    OPEN_METEO_HISTORY_URL: url,
    OPEN_METEO_AIR_QUALITY_URL: url,
    NASA_POWER_URL: url,
    // The fake has no quota.
    OPEN_METEO_QUOTA_FACTOR: '1000',
  };
}
