import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { exitWithError, UsageError } from '@rugiada/server/errors';

import { parsePortArgument } from './portOption';
import {
  assertPortIsFree,
  createServerCommand,
  runDevServer,
  type ServerCommandOptions,
  waitForStopSignal,
} from './serverCommand';

const DEFAULT_EXPO_PORT = 8081;

function spawnExpo(expoPort: number, apiPort: number): ChildProcess {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--port', `${expoPort}`];
  return spawn(process.execPath, expoArguments, {
    cwd: path.resolve(__dirname, '..'),
    // Expo prints its QR code and reads key presses only on a terminal.
    stdio: 'inherit',
    // Offline mode needs neither internet access nor an Expo account.
    env: { EXPO_OFFLINE: '1', ...process.env, RUGIADA_API_PORT: `${apiPort}` },
  });
}

async function startAll(options: ServerCommandOptions & { expoPort: number }): Promise<void> {
  await assertPortIsFree(options.expoPort, '--expo-port');
  const server = await runDevServer(options);
  console.log(`Preview:  http://localhost:${options.expoPort}`);
  console.log('Phone:    scan the QR code with Expo Go, on the same network. Ctrl+C stops all.\n');

  const expo = spawnExpo(options.expoPort, options.port);
  void waitForStopSignal().then(() => expo.kill());
  // On a terminal Expo reads Ctrl+C as a key press and exits, so no signal arrives here.
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  if (exitCode && !expo.killed) {
    throw new UsageError(`Expo exited with code ${exitCode}.`);
  }
}

createServerCommand('dev')
  .description('Start the bulletin server with simulated weather, and Expo with the dev entry')
  .option('--expo-port <number>', 'port of Expo', parsePortArgument, DEFAULT_EXPO_PORT)
  .action(startAll)
  .parseAsync()
  .catch(exitWithError);
