import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

/** Compiled into the checked bundles, which never run. */
const EXAMPLE_API_URL = 'https://rugiada.example';

/** Runs Expo CLI on the production app, offline and without the developer's .env files. */
export function spawnExpo(
  commandArguments: string[],
  apiUrl: string | undefined
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'mobile'),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

/** Runs Expo CLI with a valid server URL and returns its standard output. Throws if it fails. */
export function runExpo(commandArguments: string[]): string {
  const { status, signal, stdout, stderr } = spawnExpo(commandArguments, EXAMPLE_API_URL);
  if (status !== 0) {
    throw new Error(
      `expo ${commandArguments.join(' ')} exited with ${status ?? signal}:\n${stdout}${stderr}`
    );
  }
  return stdout;
}
