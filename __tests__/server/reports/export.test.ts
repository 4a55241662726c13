import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportReports } from '@rugiada/server/reports/export';
import { parse } from 'csv-parse/sync';
import { range, uniq } from 'es-toolkit';

import { setUpReportDatabase } from '../../support/reportFixtures';
import { runCli } from '../../support/runCli';
import { createTestEnvironment } from '../../support/testApp';

const PUBLIC_ID = '7b1e4c0a-52d9-4f36-8a17-c3e5d90b2f48';

const context = setUpReportDatabase();
const { insertPhoto, insertReports } = context;
let outputDirectory;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'rugiada-export-'));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

function readOutputFile(relativePath) {
  return readFile(path.join(outputDirectory, relativePath), 'utf8');
}

async function exportAndParseRecords() {
  await exportReports(context.database, {}, outputDirectory);
  return parse(await readOutputFile('reports.csv'), { bom: true, columns: true });
}

describe('exportReports', () => {
  it('writes a record with every field of a report', async () => {
    await insertReports([
      { publicId: PUBLIC_ID, variety: 'syrah', note: 'Già "grossa",\n2 cm 🍇' },
    ]);

    expect(await exportAndParseRecords()).toEqual([
      {
        id: PUBLIC_ID,
        observedAt: '2027-05-11T09:00:00.000Z',
        municipality: 'Guardia Sanframondi',
        lat: '41.25',
        lon: '14.6',
        category: 'hail_damage',
        crop: 'vine',
        variety: 'syrah',
        suspectedRiskCode: '',
        severity: '2',
        note: 'Già "grossa",\n2 cm 🍇',
        photo: '',
      },
    ]);
  });

  it('writes a photo to the path in its record', async () => {
    await insertReports([{ publicId: PUBLIC_ID }]);
    await insertPhoto(PUBLIC_ID, Buffer.from('photo bytes'));

    const [record] = await exportAndParseRecords();

    expect(await readOutputFile(record.photo)).toBe('photo bytes');
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+39 0824', "'+39 0824"],
    ['-2 gradi', "'-2 gradi"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['foglie;=1+1', "foglie;'=1+1"],
    ['foglie\n=1+1', "foglie\n'=1+1"],
    ['2-3 piante; filare = 4', '2-3 piante; filare = 4'],
  ])('writes the note %j as the text %j', async (note, expectedNote) => {
    await insertReports([{ note }]);

    expect(await exportAndParseRecords()).toMatchObject([{ note: expectedNote }]);
  });

  it('writes each of 450 reports with the same observedAt once', async () => {
    await insertReports(range(450).map(() => ({})));

    const ids = (await exportAndParseRecords()).map(record => record.id);

    expect(ids).toHaveLength(450);
    expect(uniq(ids)).toHaveLength(450);
  });

  it('writes a byte order mark and the header when there are no reports', async () => {
    await exportReports(context.database, {}, outputDirectory);

    expect(await readOutputFile('reports.csv')).toMatch(/^\ufeff"id","observedAt",.*"photo"\n$/);
  });

  it('refuses to overwrite an earlier export', async () => {
    await writeFile(path.join(outputDirectory, 'reports.csv'), 'earlier export');

    await expect(exportAndParseRecords()).rejects.toThrow('must be empty');
    expect(await readOutputFile('reports.csv')).toBe('earlier export');
  });
});

describe('reports export', () => {
  it('exports the period to a new directory and prints the totals', async () => {
    await insertReports([{ publicId: PUBLIC_ID }, {}, { observedAt: '2027-04-30T09:00:00Z' }]);
    await insertPhoto(PUBLIC_ID);
    const newDirectory = path.join(outputDirectory, 'may');

    const result = await runCli(
      ['reports', 'export', newDirectory, '--from', '2027-05-01'],
      createTestEnvironment(context.databaseUrl)
    );

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: `Exported to ${newDirectory}. Reports: 2, photos: 1\n`,
    });
  });
});
