/** Weather icon colours, with a contrast ratio of at least 3 on the surface of both themes. */
export const WEATHER_COLORS = {
  sun: '#d97706',
  cloud: '#7c8ba1',
  rain: '#3f83c9',
} as const;
