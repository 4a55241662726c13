import { createBulletin } from '@rugiada/server/bulletins/createBulletin';
import { applyStationObservations } from '@rugiada/server/stations/observations';

import {
  createModelledHours,
  createSeriesLines,
  setUpTestStation,
  STATION_CELL,
} from '../../support/stationFixtures';

const SHOWER_TIME = '2027-04-28T03:00:00Z';

const station = setUpTestStation('2027-04-28T04:10:00Z');

/** A dry, mild season until mid-May, with shoots over 10 cm and one shower of 3 mm. */
const MODELLED_HOURS = createModelledHours('2026-11-30T00:00:00Z', 168 * 24, () => ({
  temperatureC: 12,
  relativeHumidityPct: 65,
  windSpeedKmh: 5,
  windGustKmh: 10,
  cloudCoverPct: 50,
})).map(hour => ({ ...hour, precipitationMm: hour.timeMs === Date.parse(SHOWER_TIME) ? 3 : 0 }));

async function createStationBulletin() {
  const { database } = station.storage;
  const currentTime = station.clock.getCurrentTime();
  return createBulletin({
    cellId: STATION_CELL.id,
    elevationM: STATION_CELL.elevationM,
    hours: await applyStationObservations(database, STATION_CELL, MODELLED_HOURS, currentTime),
    reports: [],
    issuedAt: currentTime,
    currentTime,
    language: 'en',
  });
}

async function getDownyMildewLevel() {
  const { risks } = await createStationBulletin();
  return risks.find(risk => risk.code === 'downy_mildew' && risk.variety === 'aglianico').level;
}

async function uploadStormOf14Mm() {
  await station.sendEcowittUpload('dateutc=2027-04-28+02:00:00&dailyrainin=0');
  await station.sendEcowittUpload('dateutc=2027-04-28+03:00:00&dailyrainin=0.551');
}

it('raises downy mildew to high when a station measures 14 mm and the model had 3 mm', async () => {
  expect(await getDownyMildewLevel()).toBe(0);

  await uploadStormOf14Mm();

  expect(await getDownyMildewLevel()).toBe(2);
});

it('marks a measured past day as observed', async () => {
  const rainMm = new Array(24).fill(0).with(15, 14);
  await station.importLines(createSeriesLines('precipitation_mm', '2027-04-26T23:00:00Z', rainMm));

  const { weatherHistory } = await createStationBulletin();

  expect(weatherHistory.slice(-2)).toMatchObject([
    { date: '2027-04-26', source: 'numeric', rainMm: 0 },
    { date: '2027-04-27', source: 'observed', rainMm: 14 },
  ]);
});

it('changes no risk or hazard for a reading of -42 °C in April', async () => {
  const modelledBulletin = await createStationBulletin();

  await station.sendEcowittUpload('dateutc=2027-04-28+04:00:00&tempf=-43.6&humidity=65');

  const { risks, hazards } = await createStationBulletin();
  expect(await station.listHours()).toHaveLength(1);
  expect(risks).toEqual(modelledBulletin.risks);
  expect(hazards).toEqual(modelledBulletin.hazards);
});
