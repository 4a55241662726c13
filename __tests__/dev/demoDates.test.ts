import { simulateHour } from '@rugiada/dev/weather/hourlyWeather';

import { BULLETIN_URL, setUpTestWeatherServer } from '../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

async function getBulletin(date) {
  server.clock.setCurrentTime(`${date}T06:00Z`);
  return (await server.app.inject(BULLETIN_URL)).json();
}

it('has no hazard on 15 January', async () => {
  const { hazards } = await getBulletin('2027-01-15');

  expect(hazards.filter(hazard => hazard.level > 0)).toEqual([]);
});

it.each([
  ['2027-03-24', ['03-25 frost 3', '03-26 frost 2']],
  ['2027-05-11', ['05-12 hail 2', '05-13 wind 1']],
  ['2031-05-11', ['05-12 hail 2', '05-13 wind 1']],
  ['2027-07-20', ['07-20 drought 2', '07-20 wildfire 3', '07-20 dust 2']],
  ['2027-11-18', ['11-19 flood 2', '11-20 wind 2']],
])('on %s forecasts %j', async (bulletinDate, expectedHazards) => {
  const { hazards } = await getBulletin(bulletinDate);

  expect(hazards.map(({ date, type, level }) => `${date.slice(5)} ${type} ${level}`)).toEqual(
    expect.arrayContaining(expectedHazards)
  );
});

it('has good morning and marginal afternoon copper blocks on 11 May', async () => {
  const { treatmentWindows } = await getBulletin('2027-05-11');

  const verdicts = treatmentWindows.slice(0, 4).map(window => window.verdict);
  expect(verdicts).toEqual(['good', 'good', 'marginal', 'marginal']);
});

it('has a high olive fly risk on 15 September', async () => {
  const { risks } = await getBulletin('2027-09-15');

  expect(risks.find(risk => risk.code === 'olive_fly').level).toBeGreaterThanOrEqual(2);
});

it('has no usable copper block in the week from 18 November', async () => {
  const { treatmentWindows } = await getBulletin('2027-11-18');

  expect(treatmentWindows.filter(window => window.verdict === 'no')).toHaveLength(35);
});

it('is 2.6 °C colder 400 m higher', () => {
  const getTemperatureC = elevationM =>
    simulateHour({ lat: 41, lon: 15, elevationM }, Date.parse('2027-06-01T12:00Z')).temperatureC;

  expect(getTemperatureC(200) - getTemperatureC(600)).toBeCloseTo(2.6);
});
