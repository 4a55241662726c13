import { calculateDistanceKm } from '@rugiada/contract';
import { range } from 'es-toolkit';

import { CURRENT_TIME, setUpReportApp } from '../../support/reportFixtures';

const { getNearbyReports, insertReports } = setUpReportApp();

async function listFieldValues(fieldName, query = undefined) {
  const response = await getNearbyReports(query);
  return response.json().map(report => report[fieldName]);
}

describe('GET /reports/nearby', () => {
  it('returns the distance, and no note, variety or position', async () => {
    await insertReports([{ lat: 41.3, note: 'Vigna di Mario', variety: 'aglianico' }]);

    expect((await getNearbyReports()).json()).toEqual([
      {
        serverId: expect.any(String),
        category: 'hail_damage',
        crop: 'vine',
        suspectedRiskCode: null,
        severity: 2,
        distanceKm: 5.6,
        observedAt: '2027-05-11T09:00:00.000Z',
      },
    ]);
  });

  it('includes reports up to 15 km away by default', async () => {
    await insertReports([{ lat: 41.38 }, { lat: 41.39 }]);

    expect(await listFieldValues('distanceKm')).toEqual([14.5]);
  });

  it('includes reports up to 14 days old by default', async () => {
    await insertReports([
      { observedAt: '2027-04-27T10:00:00Z' },
      { observedAt: '2027-04-27T09:59:59Z' },
    ]);

    expect(await listFieldValues('observedAt')).toEqual(['2027-04-27T10:00:00.000Z']);
  });

  it('applies the days parameter', async () => {
    await insertReports([
      { observedAt: '2027-04-12T10:00:00Z' },
      { observedAt: '2027-04-10T10:00:00Z' },
    ]);

    expect(await listFieldValues('observedAt', 'lat=41.25&lon=14.6&days=30')).toEqual([
      '2027-04-12T10:00:00.000Z',
    ]);
  });

  it.each([1, 2.5, 7])('agrees with the haversine distance for radiusKm=%d', async radiusKm => {
    const positions = range(4115, 4136).flatMap(lat =>
      range(1450, 1471).map(lon => ({ lat: lat / 100, lon: lon / 100 }))
    );
    await insertReports(positions);
    const expectedPositions = positions.filter(
      position => calculateDistanceKm({ lat: 41.25, lon: 14.6 }, position) <= radiusKm
    );

    const response = await getNearbyReports(`lat=41.25&lon=14.6&radiusKm=${radiusKm}`);

    expect(response.json()).toHaveLength(expectedPositions.length);
  });

  it('returns the newest 200 reports, newest first', async () => {
    await insertReports(
      range(250).map(ageMinutes => ({
        observedAt: new Date(CURRENT_TIME.getTime() - ageMinutes * 60_000),
      }))
    );

    const times = await listFieldValues('observedAt');

    expect(times).toHaveLength(200);
    expect([times[0], times[199]]).toEqual([
      '2027-05-11T10:00:00.000Z',
      '2027-05-11T06:41:00.000Z',
    ]);
  });

  it.each(['lat=45.46&lon=9.19', 'lat=90&lon=180', 'lat=-90&lon=-180', 'lat=0&lon=0'])(
    'returns an empty array for %s',
    async query => {
      await insertReports([{}]);

      expect((await getNearbyReports(query)).json()).toEqual([]);
    }
  );

  it.each([
    ['lon=14.6', 'lat: must be a decimal number'],
    ['lat=&lon=14.6', 'lat: must be a decimal number'],
    ['lat=41&lon=14&radiusKm=900', 'radiusKm: must be a number between 1 and 50, received "900"'],
    ['lat=41&lon=14&days=0', 'days: must be a number between 1 and 30, received "0"'],
  ])('returns 400 for %s', async (query, expectedDetail) => {
    const response = await getNearbyReports(query);

    expect(response.statusCode).toBe(400);
    expect(response.json().detail).toContain(expectedDetail);
  });
});
