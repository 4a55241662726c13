import { setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');

/** Injects two requests into an app that allows one a minute, and returns the second response. */
async function injectTwoRequests(forwardedAddresses, environment = {}) {
  const app = server.createApp({ environment: { MAX_REQUESTS_PER_MINUTE: '1', ...environment } });
  const [firstAddress, secondAddress] = forwardedAddresses;
  await app.inject({ url: '/health', headers: { 'x-forwarded-for': firstAddress } });
  return app.inject({ url: '/health', headers: { 'x-forwarded-for': secondAddress } });
}

it('responds with 503 and Retry-After above the limit', async () => {
  const response = await injectTwoRequests(['192.0.2.1', '192.0.2.1']);

  expect(response.json()).toMatchObject({ title: 'Service Unavailable', status: 503 });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts the clients behind a loopback proxy separately', async () => {
  const response = await injectTwoRequests(['192.0.2.1', '192.0.2.2']);

  expect(response.statusCode).toBe(200);
});

it('counts by the address that the proxy appended, not one that the client sent', async () => {
  const response = await injectTwoRequests(['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1']);

  expect(response.statusCode).toBe(503);
});

it('ignores X-Forwarded-For from a proxy that is not trusted', async () => {
  const environment = { TRUSTED_PROXIES: '10.0.0.0/8' };

  const response = await injectTwoRequests(['192.0.2.1', '192.0.2.2'], environment);

  expect(response.statusCode).toBe(503);
});
