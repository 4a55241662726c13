import {
  findFrostNight,
  findSowingWindow,
  getPlantingStatus,
  listUpcomingNights,
} from '@/utils/weather/gardenFrost';

import { createForecastDayFixture } from '../support/mobile/bulletinFixtures';
import {
  createForecastWithMinima,
  createGardenItemFixture,
} from '../support/mobile/gardenFixtures';

function listNights(minimaC, localTime = '07:30') {
  return listUpcomingNights(createForecastWithMinima(minimaC), new Date(`2027-05-11T${localTime}`));
}

describe('listUpcomingNights', () => {
  it.each([
    [2, 'frost'],
    [2.1, 'safe'],
    [null, 'unknown'],
  ])('classifies a minimum of %s °C as %s', (minimumC, expectedStatus) => {
    expect(listNights([minimumC])[0].status).toBe(expectedStatus);
  });

  it.each([
    ['08:59', '2027-05-11'],
    ['09:00', '2027-05-12'],
  ])('starts at %s with the night that ends on %s', (localTime, expectedDate) => {
    expect(listNights([], localTime)[0].date).toBe(expectedDate);
  });

  it('uses nightMinimumC when tMin belongs to the following evening', () => {
    const forecast = [createForecastDayFixture({ nightMinimumC: 5.7, tMin: 1 })];

    expect(listUpcomingNights(forecast, new Date('2027-05-11T07:30'))[0].minTemperatureC).toBe(5.7);
  });

  it('classifies a day that is absent from the forecast as unknown', () => {
    expect(listUpcomingNights([], new Date('2027-05-11T07:30'))[0].status).toBe('unknown');
  });
});

describe('findFrostNight', () => {
  it('prefers tonight to the night that is ending', () => {
    expect(findFrostNight(listNights([-3, 1]), '2027-05-11').date).toBe('2027-05-12');
  });

  it('prefers the first frost to a colder one later', () => {
    expect(findFrostNight(listNights([8, 8, 1, -5]), '2027-05-11').date).toBe('2027-05-13');
  });

  it('ignores a frost on the eighth night', () => {
    expect(findFrostNight(listNights([8, 8, 8, 8, 8, 8, 8, 0]), '2027-05-11')).toBeUndefined();
  });
});

describe('findSowingWindow', () => {
  it('is open when the next 7 nights are above 2 °C', () => {
    expect(findSowingWindow(listNights([3, 3, 3, 3, 3, 3, 3, 0]))).toEqual({ status: 'open' });
  });

  it('starts after the last frost that precedes 7 safe nights', () => {
    expect(findSowingWindow(listNights([3, 1, 5, 2]))).toEqual({
      status: 'upcoming',
      startDate: '2027-05-15',
    });
  });

  it('is closed when no 7 consecutive nights are safe', () => {
    expect(findSowingWindow(listNights([0, 5, 5, 5, 5, 5, 5, 0]))).toEqual({ status: 'closed' });
  });

  it('is unknown when missing minima interrupt every week', () => {
    expect(findSowingWindow(listNights([null, 5, 5, 5, 5, 5, 5, null]))).toEqual({
      status: 'unknown',
    });
  });
});

describe('getPlantingStatus', () => {
  it.each([
    ['2027-05-11', 'safe'],
    ['2027-05-12', 'upcoming'],
    [null, 'unsafe'],
  ])('maps safeFrom %s to %s on 11 May', (safeFrom, expectedStatus) => {
    const item = createGardenItemFixture({ safeFrom });

    expect(getPlantingStatus(item, listNights([]), '2027-05-11')).toBe(expectedStatus);
  });

  it('allows a seedbed sowing during a frost', () => {
    const item = createGardenItemFixture({ sowingMethod: 'seedbed' });

    expect(getPlantingStatus(item, listNights([-5, -5]), '2027-05-11')).toBe('safe');
  });

  it('returns unknown for a past safeFrom when the coming nights have no forecast', () => {
    const item = createGardenItemFixture({ safeFrom: '2027-05-01' });

    expect(getPlantingStatus(item, listNights([8, 8, null]), '2027-05-11')).toBe('unknown');
  });
});
