import { range } from 'es-toolkit';

import { BULLETIN_URL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const ZAGAROLO_URL = '/bulletin?lat=41.84&lon=12.83';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');
const { clock, weatherApi } = server;

describe('a cell without weather', () => {
  it.each([
    ['forecast', ['icon', 'aifs', 'ifs']],
    ['history', ['history', 'nasa']],
  ])('gets 503 with Retry-After when no provider has its %s', async (missingData, sources) => {
    weatherApi.failSources(sources);

    const response = await server.app.inject(BULLETIN_URL);

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '30' } });
    expect(response.json().detail).toContain(missingData);
  });

  it('is served as soon as the provider recovers', async () => {
    weatherApi.failSources(['icon', 'aifs', 'ifs']);
    await server.app.inject(BULLETIN_URL);

    weatherApi.resetState();

    expect((await server.app.inject(BULLETIN_URL)).statusCode).toBe(200);
  });

  it('has no dust level when the air-quality API fails', async () => {
    weatherApi.failSources(['dust']);

    const { hazards } = (await server.app.inject(BULLETIN_URL)).json();

    expect(hazards.filter(hazard => hazard.type === 'dust')).toEqual([]);
  });
});

describe('a cell with stored weather', () => {
  beforeEach(async () => {
    await server.app.inject(BULLETIN_URL);
    weatherApi.resetState();
  });

  it('is not fetched again within 18 hours', async () => {
    clock.setCurrentTime('2027-01-16T00:30Z');

    await server.app.inject(BULLETIN_URL);

    expect(weatherApi.requests).toEqual([]);
  });

  it('is fetched again after 18 hours', async () => {
    clock.setCurrentTime('2027-01-16T00:31Z');

    const response = await server.app.inject(BULLETIN_URL);

    expect(response.json().issuedAt).toBe('2027-01-16T00:31:00.000Z');
  });

  it('keeps its true issue time while the provider fails', async () => {
    clock.setCurrentTime('2027-01-18T06:30Z');
    weatherApi.failSources(['icon', 'aifs', 'ifs']);

    expect((await server.app.inject(BULLETIN_URL)).json()).toMatchObject({
      validDate: '2027-01-18',
      issuedAt: '2027-01-15T06:30:00.000Z',
    });
  });

  it('gets 503 once the stored forecast has ended', async () => {
    clock.setCurrentTime('2027-01-30T06:30Z');
    weatherApi.failSources(['icon', 'aifs', 'ifs']);

    expect((await server.app.inject(BULLETIN_URL)).statusCode).toBe(503);
  });
});

describe('a cell outside the district', () => {
  it("is computed on demand at the provider's elevation", async () => {
    expect((await server.app.inject(ZAGAROLO_URL)).json()).toMatchObject({
      cellId: '4180_1280',
      isInDistrict: false,
      elevationM: 120,
    });
  });

  it.each(['lat=-33.93&lon=-70.65', 'lat=90&lon=180'])(
    'is served without ICON at %s',
    async query => {
      expect((await server.app.inject(`/bulletin?${query}`)).statusCode).toBe(200);
    }
  );

  it('records its use on a later day, which postpones its expiry', async () => {
    await server.app.inject(ZAGAROLO_URL);
    clock.setCurrentTime('2027-01-16T00:10Z');

    await server.app.inject(ZAGAROLO_URL);

    expect(await server.getCellStatus('4180_1280')).toMatchObject({
      lastUsedAt: new Date('2027-01-16T00:10Z'),
    });
  });

  it("does not use the district's daily quota", async () => {
    await server.app.inject(ZAGAROLO_URL);

    const counters = await server.storage.database
      .selectFrom('quotaCounters')
      .selectAll()
      .execute();
    expect(counters.map(counter => counter.name).sort()).toEqual(['hour', 'minute', 'outside_day']);
  });
});

describe('after an address has added 20 cells outside the district', () => {
  beforeEach(async () => {
    jest.spyOn(server.app.ingestion, 'refreshCell').mockResolvedValue(undefined);
    await Promise.all(range(20).map(lon => server.app.inject(`/bulletin?lat=45&lon=${lon}`)));
    jest.restoreAllMocks();
  });

  it('refuses another new cell without fetching it', async () => {
    const response = await server.app.inject(ZAGAROLO_URL);

    expect(response.json()).toMatchObject({ status: 503, detail: expect.stringContaining('20') });
    expect(weatherApi.requests).toEqual([]);
  });

  it.each([
    ['a district cell', { url: BULLETIN_URL }],
    ['a known outside cell', { url: '/bulletin?lat=45&lon=19' }],
    ['another address', { url: ZAGAROLO_URL, remoteAddress: '127.0.0.2' }],
  ])('still serves %s', async (_description, request) => {
    expect((await server.app.inject(request)).statusCode).toBe(200);
  });
});
