import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { retry } from 'es-toolkit';

import { createTestEnvironment } from './testApp';
import { setUpTestClock, SYSTEM_TIME_NODE_ARGUMENTS } from './testClock';
import { setUpTestDatabase } from './testDatabase';
import { setUpTestWeatherApi } from './testWeatherApi';

const NODE_ARGUMENTS = ['--import=tsx', ...SYSTEM_TIME_NODE_ARGUMENTS, 'server/src/main.ts'];

const POLLING_OPTIONS = { retries: 4_000, delay: 20 };

/** Repeats `assertion` until it passes, and resolves with its result. */
export function waitUntil(assertion) {
  return retry(async () => assertion(), POLLING_OPTIONS);
}

function spawnServerProcess(environment) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const logEntries: Record<string, unknown>[] = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr })
  );
  return {
    exit,
    kill(signal) {
      child.kill(signal);
      return exit;
    },
    waitForLogEntry: predicate =>
      waitUntil(() => {
        const entry = logEntries.find(predicate);
        expect(entry).toBeDefined();
        return entry;
      }),
  };
}

/** Runs production servers on one test database and a fake weather API. Kills them after a test. */
export function setUpServerProcesses(systemTime) {
  const storage = setUpTestDatabase();
  const weatherApi = setUpTestWeatherApi(setUpTestClock(systemTime));
  const servers: ReturnType<typeof spawnServerProcess>[] = [];

  function spawnServer(environment = {}) {
    const server = spawnServerProcess({
      ...createTestEnvironment(storage.databaseUrl, weatherApi.url),
      TEST_SYSTEM_TIME: systemTime,
      ...environment,
    });
    servers.push(server);
    return server;
  }

  async function startServer(environment = {}) {
    const server = spawnServer(environment);
    const { msg } = await server.waitForLogEntry(entry => entry.msg.startsWith('Server listening'));
    return {
      ...server,
      url: msg.slice(msg.indexOf('http')),
      waitForIngestionResult: async () =>
        (await server.waitForLogEntry(entry => entry.job === 'weather_ingestion')).result,
    };
  }

  afterEach(() => Promise.all(servers.splice(0).map(server => server.kill('SIGKILL'))));

  return { storage, weatherApi, spawnServer, startServer };
}
