import { createFakeWeatherApi } from '@rugiada/dev/weather/fakeWeatherRoutes';

const SOURCES_BY_MODEL = {
  italia_meteo_arpae_icon_2i: 'icon',
  ecmwf_aifs025_single: 'aifs',
  ecmwf_ifs: 'ifs',
};

function getSourceName(query) {
  if (query.community) return 'nasa';
  if (query.start_date) return 'history';
  return SOURCES_BY_MODEL[query.models] ?? 'dust';
}

/** Returns an Open-Meteo body in which each named hourly variable has one value throughout. */
export function replaceHourlyValues(body, valuesByName) {
  const isReplaced = (key, value) => key in valuesByName && Array.isArray(value);
  return JSON.stringify(JSON.parse(body), (key, value) =>
    isReplaced(key, value) ? value.map(() => valuesByName[key]) : value
  );
}

/**
 * Gives the calling test file a fake weather API on loopback, reset before each test.
 *
 * `requests` holds each request's `source` (icon, aifs, ifs, dust, history or nasa) and `query`.
 * `intercept(interceptor)` calls the interceptor with `{ source, query, body }` for each response.
 * It may return, or resolve with, a replacement `{ status, headers, body }`.
 */
export function setUpTestWeatherApi(clock) {
  const app = createFakeWeatherApi(clock);
  let activeInterceptor;
  const weatherApi = {
    url: '',
    requests: [] as { source: string; query: Record<string, string> }[],
    listSources: () => weatherApi.requests.map(request => request.source),
    listQueries: source =>
      weatherApi.requests.filter(request => request.source === source).map(({ query }) => query),
    intercept(interceptor) {
      activeInterceptor = interceptor;
    },
    failSources(sources) {
      activeInterceptor = ({ source }) => sources.includes(source) && createErrorResponse(400);
    },
    resetState() {
      weatherApi.requests = [];
      activeInterceptor = undefined;
    },
  };

  app.addHook('onSend', async (request, reply, body) => {
    const query = Object.fromEntries(new URL(request.url, weatherApi.url).searchParams);
    const source = getSourceName(query);
    weatherApi.requests.push({ source, query });
    const replacement = await activeInterceptor?.({ source, query, body });
    reply.code(replacement?.status ?? reply.statusCode).headers(replacement?.headers ?? {});
    return replacement?.body ?? body;
  });

  beforeAll(async () => {
    weatherApi.url = await app.listen({ host: '127.0.0.1', port: 0 });
  });
  beforeEach(() => weatherApi.resetState());
  afterAll(() => app.close());

  return weatherApi;
}

export function createErrorResponse(status, reason = 'Simulated failure', headers = {}) {
  return { status, headers, body: JSON.stringify({ error: true, reason }) };
}
