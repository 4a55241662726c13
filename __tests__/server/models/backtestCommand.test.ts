import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bulletinSchema } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { runCli } from '../../support/runCli';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rugiada-backtest-'));
const filePath = path.join(temporaryDirectory, 'weather.csv');

function createArguments(fromDate, toDate, ...options) {
  return [
    'backtest',
    filePath,
    '--lat',
    '41.26',
    '--lon',
    '14.60',
    '--from',
    fromDate,
    '--to',
    toDate,
    ...options,
  ];
}

beforeAll(() => {
  const rows = range(
    Date.parse('2022-12-01'),
    Date.parse('2023-03-31T12:00Z'),
    millisecondsInHour
  ).map(timeMs => `${new Date(timeMs).toISOString()},-5,70,0,20,75`);
  const header =
    'time_utc,temperature_c,relative_humidity_pct,precipitation_mm,wind_speed_kmh,wind_gust_kmh';
  writeFileSync(filePath, [header, ...rows].join('\n'));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe('backtest', () => {
  it('prints the levels of each day, with a dash for missing inputs', async () => {
    const { stdout } = await runCli(createArguments('2023-01-10', '2023-01-10'));

    expect(stdout.replaceAll(/[│ ]+/g, ' ')).toContain('2023-01-10 2 - 0 0 0 2 - 0 0 0 0 0 0 0 2');
  });

  it('prints one bulletin of 05:30 per line with --json', async () => {
    const { stdout } = await runCli(
      createArguments('2023-03-25', '2023-03-26', '--json', '--lang', 'en')
    );

    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map(line => bulletinSchema.parse(JSON.parse(line)))
    ).toMatchObject([
      { issuedAt: '2023-03-25T04:30:00.000Z', language: 'en' },
      { issuedAt: '2023-03-26T03:30:00.000Z', language: 'en' },
    ]);
  });

  it.each([
    [
      '2023-02-01',
      '2023-01-01',
      '--from must not be after --to, received 2023-02-01 and 2023-01-01',
    ],
    [
      '2023-02-01',
      '2023-04-01',
      "--to must be within the file's dates, 2022-12-01 to 2023-03-31, received 2023-04-01",
    ],
  ])('rejects the range from %s to %s', async (fromDate, toDate, expectedMessage) => {
    expect(await runCli(createArguments(fromDate, toDate))).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `error: ${expectedMessage}\n`,
    });
  });

  it('exits with code 0 when the reader closes the pipe', async () => {
    const cliArguments = createArguments('2023-01-01', '2023-03-01', '--json');
    const child = spawn(process.execPath, [
      '--import',
      'tsx',
      'server/src/cli/main.ts',
      ...cliArguments,
    ]);
    child.stdout.once('data', () => child.stdout.destroy());

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
