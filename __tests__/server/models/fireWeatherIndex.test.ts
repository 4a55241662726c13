import {
  calculateBuildupIndex,
  calculateFireWeatherIndex,
  calculateInitialSpreadIndex,
  INITIAL_MOISTURE_CODES,
  updateMoistureCodes,
} from '@rugiada/server/models/hazards/fireWeatherIndex';

it('reproduces the first day of the example of Van Wagner and Pickett 1985', () => {
  const weather = { month: 4, temperatureC: 17, humidityPct: 42, windSpeedKmh: 25, rainMm: 0 };

  const codes = updateMoistureCodes(INITIAL_MOISTURE_CODES, weather);
  const spreadIndex = calculateInitialSpreadIndex(codes, 25);

  expect(calculateFireWeatherIndex(spreadIndex, calculateBuildupIndex(codes))).toBeCloseTo(10.1, 1);
});
