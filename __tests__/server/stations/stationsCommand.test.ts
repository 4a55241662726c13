import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readHourlyWeatherFile } from '@rugiada/server/stations/csv/readHourlyWeatherFile';
import { listStations, rotateStationToken } from '@rugiada/server/stations/stationRepository';

import { runCli } from '../../support/runCli';
import { setUpTestStation } from '../../support/stationFixtures';
import { createTestEnvironment } from '../../support/testApp';

const CSV_LINES = [
  'Data;Ora;Temperatura;Pioggia',
  '20/04/2024;10:00;12,5;0',
  '20/04/2024;11:00;-42;1,4',
];

const ACCENTED_CSV = 'Data;Temperatura (°F);Umidità\n20/04/2024 10:00;41;80';

const station = setUpTestStation('2024-04-21T10:00:00Z');
let filePath;

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), 'rugiada-test-')), 'readings.csv');
  await writeFile(filePath, CSV_LINES.join('\n'));
});

afterEach(() => rm(path.dirname(filePath), { recursive: true }));

function runStationsCommand(...cliArguments) {
  return runCli(['stations', ...cliArguments], createTestEnvironment(station.storage.databaseUrl));
}

describe('stations add', () => {
  const SITE_ARGUMENTS = ['--name', 'Oliveto', '--lon', '14.62', '--elevation', '600'];

  it('prints the cells served and a token that the upload routes accept', async () => {
    const { stdout } = await runStationsCommand('add', '--lat', '41.27', ...SITE_ARGUMENTS);

    const [, token] = stdout.match(/^Token: (\w+)$/m);
    expect(stdout).toContain('4125_1460');
    expect((await station.sendEcowittUpload('tempf=50', token)).statusCode).toBe(200);
  });

  it('names an invalid option and its range', async () => {
    const result = await runStationsCommand('add', '--lat', '412.7', ...SITE_ARGUMENTS);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/--lat.*412\.7.*must be a number between -90 and 90/);
  });
});

describe('stations list', () => {
  it('shows the last reading and the cells served', async () => {
    await station.importLines(CSV_LINES);

    const { stdout } = await runStationsCommand('list');

    expect(stdout).toMatch(/Vigna.*2024-04-20T09:00:00.*4110_1475/s);
  });
});

describe('stations rotate-token', () => {
  it('replaces the token that the upload routes accept', async () => {
    const { stdout } = await runStationsCommand('rotate-token', String(station.id));

    const [, token] = stdout.match(/^Token: (\w+)$/m);
    expect((await station.sendEcowittUpload('tempf=50', token)).statusCode).toBe(200);
    expect((await station.sendEcowittUpload('tempf=50', station.token)).statusCode).toBe(401);
  });

  it('keeps the readings', async () => {
    await station.importLines(CSV_LINES);

    await rotateStationToken(station.storage.database, station.id);

    expect(await station.listHours()).toHaveLength(2);
  });

  it('fails for an unknown station', async () => {
    await expect(rotateStationToken(station.storage.database, 99)).rejects.toThrow(
      'station 99 does not exist'
    );
  });
});

describe('stations remove', () => {
  it('deletes the station and its readings', async () => {
    await station.importLines(CSV_LINES);

    await runStationsCommand('remove', String(station.id));

    expect(await listStations(station.storage.database)).toEqual([]);
    expect(await station.listHours()).toEqual([]);
  });
});

describe('stations import', () => {
  it('stores the file and summarizes accepted and rejected values', async () => {
    const { stdout } = await runStationsCommand('import', filePath, '--station', '1');

    expect(await station.listHours()).toHaveLength(2);
    expect(stdout).toBe(`line 3: "Temperatura" must be between -30 and 50 °C, received -42 °C
temperature_c: 1 accepted from column 3, read as °C
relative_humidity_pct: no recognized column
precipitation_mm: 2 accepted from column 4, read as mm
wind_speed_kmh: no recognized column
wind_gust_kmh: no recognized column
rejected values and rows: 1
hours: 2 (0 partly covered), 2024-04-20T08:00:00Z to 2024-04-20T09:00:00Z
Imported into station 1.
`);
  });

  it('prints only the hourly CSV with --dry-run, without a database', async () => {
    const result = await runCli(['stations', 'import', filePath, '--dry-run'], {
      DATABASE_URL: '',
    });

    expect(result.exitCode).toBe(0);
    expect(result.stdout.split('\n')).toEqual([
      'time_utc,temperature_c,relative_humidity_pct,precipitation_mm,wind_speed_kmh,wind_gust_kmh',
      '2024-04-20T08:00:00Z,12.5,,0,,',
      '2024-04-20T09:00:00Z,,,1.4,,',
      '',
    ]);
  });

  it.each([
    [[], 'error: either --station <id> or --dry-run is required\n'],
    [['--station', '99'], 'error: station 99 does not exist; `stations list` shows the ids\n'],
  ])('fails with the options %j', async (options, expectedStderr) => {
    expect(await runStationsCommand('import', filePath, ...options)).toMatchObject({
      exitCode: 1,
      stderr: expectedStderr,
    });
  });
});

describe('readHourlyWeatherFile', () => {
  it.each([
    ['UTF-8', Buffer.from(`\uFEFF${ACCENTED_CSV}`)],
    ['Latin-1', Buffer.from(ACCENTED_CSV, 'latin1')],
  ])('reads %s', async (_encoding, content) => {
    await writeFile(filePath, content);

    const { hours } = await readHourlyWeatherFile(filePath);

    expect(hours).toMatchObject([{ temperatureC: 5, relativeHumidityPct: 80 }]);
  });

  it('tells the operator to save a workbook as CSV', async () => {
    await writeFile(filePath, 'PK\x03\x04\x14\x00');

    await expect(readHourlyWeatherFile(filePath)).rejects.toThrow('save it as CSV');
  });

  it('refuses a file over 100 MB', async () => {
    await truncate(filePath, 100_000_001);

    await expect(readHourlyWeatherFile(filePath)).rejects.toThrow(
      'must be at most 100 MB, received 101 MB'
    );
  });

  it('names a file that does not exist', async () => {
    await expect(readHourlyWeatherFile('absent.csv')).rejects.toThrow('cannot read absent.csv');
  });
});
