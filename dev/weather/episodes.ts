import type { DayWeather } from './dailyWeather';

/** First and last day as MM-DD, then the values that replace the generated ones. */
type Episode = [string, string, Partial<DayWeather>];

const DRY = { rainMm: 0 };
const DRY_AND_CALM = { rainMm: 0, maxGustKmh: 18, dustUgPerM3: 4 };
const CLEAR_AND_STILL = { cloudCoverPct: 5, maxGustKmh: 12 };
const ALL_DAY_RAIN = { rainStartHour: 2, rainHourCount: 20 };

/** These recur every year and give each demo date its weather. A later row wins. */
const EPISODES: Episode[] = [
  // 15 January: no hazard.
  ['01-12', '01-29', { ...DRY, temperatureMinC: 4.5, cloudCoverPct: 50 }],
  ['01-19', '01-19', { rainMm: 4, rainHourCount: 3, cloudCoverPct: 90 }],

  // 24 March: frost on the next two nights.
  ['03-21', '04-07', { temperatureMinC: 7.5 }],
  ['03-23', '03-27', DRY_AND_CALM],
  ['03-25', '03-25', { ...CLEAR_AND_STILL, temperatureMinC: 0.8, temperatureMaxC: 11 }],
  ['03-26', '03-26', { ...CLEAR_AND_STILL, temperatureMinC: 3.2, cloudCoverPct: 15 }],

  // 11 May: the last dry day before a hailstorm and a gale. The dry spring leads to July's drought.
  ['04-20', '07-27', DRY],
  ['05-02', '05-02', { rainMm: 12, rainStartHour: 10, rainHourCount: 8, capeJPerKg: 100 }],
  ['05-11', '05-15', DRY_AND_CALM],
  ['05-12', '05-12', { rainMm: 18, rainStartHour: 13, rainHourCount: 4, maxGustKmh: 38 }],
  ['05-12', '05-12', { capeJPerKg: 1_400, hasHail: true }],
  ['05-13', '05-13', { maxGustKmh: 56, cloudCoverPct: 60 }],
  ['06-08', '06-08', { rainMm: 11, rainStartHour: 14, rainHourCount: 8, capeJPerKg: 300 }],

  // 20 July: heat, drought, fire danger and Saharan dust.
  ['07-15', '07-24', { temperatureMinC: 21, temperatureMaxC: 35.5, maxGustKmh: 22 }],
  ['07-20', '07-21', { temperatureMaxC: 38, maxGustKmh: 32, dustUgPerM3: 170 }],
  ['07-22', '07-22', { dustUgPerM3: 70 }],

  // 15 September: mild weather that suits the olive fly, then a wet spell.
  ['09-07', '09-17', { ...DRY, temperatureMinC: 17, temperatureMaxC: 27 }],
  ['09-15', '09-16', DRY_AND_CALM],
  ['09-18', '09-18', { rainMm: 14, rainStartHour: 12, rainHourCount: 10, capeJPerKg: 200 }],
  ['09-19', '09-19', { rainMm: 21, rainStartHour: 1, rainHourCount: 12, capeJPerKg: 200 }],

  // 18 November: a wet and windy week with a flood.
  ['11-14', '11-17', { rainMm: 5 }],
  ['11-18', '11-24', { ...ALL_DAY_RAIN, rainMm: 13, maxGustKmh: 47 }],
  ['11-19', '11-19', { rainMm: 68, maxGustKmh: 62 }],
  ['11-20', '11-20', { rainMm: 26, maxGustKmh: 74 }],
  ['11-22', '11-22', { rainMm: 19, maxGustKmh: 53 }],
];

/** Returns undefined on a day without an episode. */
export function findEpisodeWeather(monthDay: string): Partial<DayWeather> | undefined {
  const overrides = EPISODES.filter(([first, last]) => first <= monthDay && monthDay <= last).map(
    ([, , weather]) => weather
  );
  return overrides.length > 0 ? Object.assign({}, ...overrides) : undefined;
}
