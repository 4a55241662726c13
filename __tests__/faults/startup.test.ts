import { setUpServerProcesses } from '../support/serverProcess';

const { spawnServer, weatherApi } = setUpServerProcesses('2027-01-02T06:30Z');

it('names the address and the fix when the port is in use', async () => {
  const { port } = new URL(weatherApi.url);

  expect(await spawnServer({ PORT: port }).exit).toEqual({
    exitCode: 1,
    stderr:
      `error: Cannot listen on 127.0.0.1:${port}: the port is in use. ` +
      'Stop the program that uses it, or choose another port with HOST and PORT.\n',
  });
});

it('lists every invalid setting', async () => {
  expect(await spawnServer({ PORT: 'http', LOG_LEVEL: 'all' }).exit).toEqual({
    exitCode: 1,
    stderr:
      'error: Invalid configuration in the environment or .env:\n' +
      '  PORT must be an integer between 0 and 65535, received "http"\n' +
      '  LOG_LEVEL must be silent, error, warn or info, received "all"\n',
  });
});
