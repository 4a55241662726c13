import { gzipSync } from 'node:zlib';

import { listAlerts } from '@rugiada/server/bulletins/alerts';

import { createColdNight, createRain, createScenarioBulletin } from '../../support/modelFixtures';

function getAlerts(time, ...overrides) {
  return listAlerts(createScenarioBulletin(time, { overrides }), new Date(time));
}

function createGust(start, windGustKmh) {
  return { start, hourCount: 1, windGustKmh };
}

const listTypesAndDates = alerts => alerts.map(({ type, date }) => `${type} ${date}`);

// 11 May 2026 is a Monday.
describe('listAlerts', () => {
  it('is empty when no level reaches 2', () => {
    expect(getAlerts('2026-05-11T05:30', createGust('2026-05-11T14:00', 69))).toEqual([]);
  });

  it('says what, when and what to do', () => {
    expect(getAlerts('2026-05-11T05:30', createGust('2026-05-13T14:00', 75))).toEqual([
      {
        type: 'wind',
        level: 2,
        date: '2026-05-13',
        crop: null,
        variety: null,
        title: 'Strong wind on Wednesday: high risk',
        body: 'Secure covers and stakes for Wednesday’s wind. Gusts up to 75\u00a0km/h can break branches and strip tunnels. Hours at risk: 14–15.',
      },
    ]);
  });

  it('omits a hazard three days ahead', () => {
    expect(getAlerts('2026-05-11T05:30', createGust('2026-05-14T14:00', 95))).toEqual([]);
  });

  it('omits a frost that has ended', () => {
    expect(getAlerts('2026-05-11T08:00', createColdNight('2026-05-11', -2))).toEqual([]);
  });

  it('omits a frost that starts in more than 24 hours', () => {
    expect(getAlerts('2026-05-11T02:30', createColdNight('2026-05-12', -2))).toEqual([]);
  });

  it('announces a garden frost that precedes a colder night', () => {
    const alerts = getAlerts(
      '2026-05-11T15:00',
      createColdNight('2026-05-12', 1.5),
      createColdNight('2026-05-13', -3)
    );

    expect(alerts).toMatchObject([
      { type: 'garden_frost', date: '2026-05-12', level: 2, crop: 'garden' },
    ]);
  });

  it('has one alert for each variety, dated by the peak of the risk', () => {
    expect(getAlerts('2026-05-11T05:30', createRain('2026-05-12T12:00', 5, 2))).toMatchObject(
      ['aglianico', 'falanghina', 'merlot', 'syrah'].map(variety => ({
        type: 'downy_mildew',
        date: '2026-05-12',
        crop: 'vine',
        variety,
      }))
    );
  });

  it.each([
    ['2026-09-10', 4],
    ['2026-10-10', 0],
  ])('alerts to peacock spot on %s only if copper can be applied', (date, expectedCount) => {
    const alerts = getAlerts(`${date}T05:30`, createRain(`${date}T12:00`, 40, 1));

    expect(alerts.filter(alert => alert.type === 'peacock_spot')).toHaveLength(expectedCount);
  });

  it('orders frost, then other sudden hazards by level, then diseases', () => {
    const alerts = getAlerts(
      '2026-05-11T05:30',
      createRain('2026-05-11T12:00', 12, 1),
      createGust('2026-05-11T14:00', 75),
      createGust('2026-05-13T14:00', 95),
      createColdNight('2026-05-12', 1)
    );

    expect(listTypesAndDates(alerts.slice(0, 5))).toEqual([
      'frost 2026-05-12',
      'garden_frost 2026-05-12',
      'wind 2026-05-13',
      'wind 2026-05-11',
      'downy_mildew 2026-05-11',
    ]);
  });

  it('stays under 2 KB gzipped with more than 30 simultaneous alerts', () => {
    const storm = {
      start: '2026-07-10T00:00',
      hourCount: 240,
      temperatureC: 22,
      precipitationMm: 5,
      windGustKmh: 95,
      weatherCode: 99,
      dustUgPerM3: 300,
    };
    const bulletin = createScenarioBulletin('2026-07-15', {
      overrides: [storm, createColdNight('2026-07-16', -2)],
      language: 'it',
    });

    const alerts = listAlerts(bulletin, new Date(bulletin.issuedAt));

    expect(alerts.length).toBeGreaterThan(30);
    expect(gzipSync(JSON.stringify(alerts)).length).toBeLessThan(2000);
  });
});
