import { listCellStatuses } from '@rugiada/server/weather/cellRepository';
import { listWeatherHours } from '@rugiada/server/weather/weatherRepository';

import { createTestApp } from './testApp';
import { setUpTestClock } from './testClock';
import { setUpTestDatabase } from './testDatabase';
import { setUpTestWeatherApi } from './testWeatherApi';

/** Guardia Sanframondi's cell. */
export const DISTRICT_CELL = { id: '4125_1460', elevationM: 630 };
export const BULLETIN_URL = '/bulletin?lat=41.26&lon=14.60';

/** Gives each test a new `app` on an empty database, with a fake weather API and a set clock. */
export function setUpTestWeatherServer(initialTime) {
  const clock = setUpTestClock(initialTime);
  const storage = setUpTestDatabase();
  const weatherApi = setUpTestWeatherApi(clock);
  const openApps = new Set<ReturnType<typeof createTestApp>>();

  /** Creates another app on the same database. It is closed after the test. */
  function createApp(options = {}) {
    const app = createTestApp({ ...storage, clock, weatherApiUrl: weatherApi.url, ...options });
    openApps.add(app);
    return app;
  }

  const server = {
    app: undefined,
    logLines: [] as string[],
    clock,
    storage,
    weatherApi,
    createApp,
    async getStoredHour(time, cellId = DISTRICT_CELL.id) {
      const hours = await listWeatherHours(storage.database, cellId, time.slice(0, 10));
      return hours.find(hour => hour.timeMs === Date.parse(time));
    },
    async getCellStatus(cellId = DISTRICT_CELL.id) {
      const [status] = await listCellStatuses(storage.database, [cellId], clock.getCurrentTime());
      return status;
    },
  };

  beforeEach(() => {
    server.logLines = [];
    server.app = createApp({ logLines: server.logLines });
  });

  afterEach(async () => {
    await Promise.all([...openApps].map(app => app.close()));
    openApps.clear();
  });

  return server;
}
