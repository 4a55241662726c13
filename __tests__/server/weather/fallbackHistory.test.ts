import { createErrorResponse, replaceHourlyValues } from '../../support/testWeatherApi';
import { DISTRICT_CELL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');
const { weatherApi } = server;

it.each([
  ['fails', () => createErrorResponse(503)],
  ['is null', body => ({ body: replaceHourlyValues(body, { precipitation: null }) })],
])("takes a year's history from NASA POWER when Open-Meteo's %s", async (_name, createResponse) => {
  server.clock.setCurrentTime('2027-12-15T06:30Z');
  weatherApi.intercept(({ source, body }) => source === 'history' && createResponse(body));

  await server.app.ingestion.ingestCells([DISTRICT_CELL]);

  expect(await server.getCellStatus()).toMatchObject({ missingDayCount: 0 });
});

it("replaces NASA POWER's days once Open-Meteo has them", async () => {
  weatherApi.intercept(({ source }) => source === 'history' && createErrorResponse(503));
  await server.app.ingestion.ingestCells([DISTRICT_CELL]);
  weatherApi.intercept(({ body }) => ({
    body: replaceHourlyValues(body, { temperature_2m: 33 }),
  }));

  await server.app.ingestion.ingestCells([DISTRICT_CELL]);

  expect(await server.getStoredHour('2027-01-02T05:00Z')).toMatchObject({ temperatureC: 33 });
});

it.each([
  ['2027-01-15T23:01Z', 1],
  ['2027-01-16T00:01Z', 2],
])(
  "requests a gap in Open-Meteo's archive once a day: by %s, %i times",
  async (time, expectedRequestCount) => {
    weatherApi.intercept(
      ({ source, body }) =>
        source === 'history' && { body: replaceHourlyValues(body, { precipitation: null }) }
    );
    await server.app.ingestion.ingestCells([DISTRICT_CELL]);
    server.clock.setCurrentTime(time);

    await server.app.ingestion.ingestCells([DISTRICT_CELL]);

    expect(weatherApi.listQueries('history')).toHaveLength(expectedRequestCount);
  }
);
