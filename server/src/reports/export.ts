import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Options, stringify } from 'csv-stringify';

import type { Database } from '../database/connection';
import { UsageError } from '../errors';

import { type ReportPeriod, selectReportsInPeriod } from './periodQuery';
import type { ReportRow } from './tables';

const CSV_FILE_NAME = 'reports.csv';
const PHOTO_DIRECTORY_NAME = 'photos';

/** Bounds memory use, since a row can include a photo. */
const PAGE_ROW_COUNT = 200;

const CSV_OPTIONS: Options = {
  columns: [
    { key: 'publicId', header: 'id' },
    'observedAt',
    'municipality',
    'lat',
    'lon',
    'category',
    'crop',
    'variety',
    'suspectedRiskCode',
    'severity',
    'note',
    'photo',
  ],
  header: true,
  // Without a byte order mark Excel does not read the file as UTF-8.
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  cast: { date: date => date.toISOString() },
};

interface ReportWithPhoto extends ReportRow {
  jpeg: Buffer | null;
}

interface ExportTotals {
  reportCount: number;
  photoCount: number;
}

/**
 * `escape_formulas` covers the start of a field. A spreadsheet with Italian settings splits at
 * semicolons instead of commas, so a cell can also start after a separator inside a note.
 */
function escapeEmbeddedFormulas(note: string): string {
  return note.replace(/([;\t\r\n][ "]*)([=+\-@])/g, "$1'$2");
}

/** Refuses a directory with content, which could hold photos that have since been deleted. */
async function createOutputDirectory(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true }).catch((error: Error) => {
    throw new UsageError(`cannot create the output directory: ${error.message}`);
  });
  const fileNames = await readdir(outputDirectory);
  if (fileNames.length > 0) {
    throw new UsageError(`the output directory ${outputDirectory} must be empty`);
  }
  await mkdir(path.join(outputDirectory, PHOTO_DIRECTORY_NAME));
}

function listReportsAfter(
  database: Database,
  period: ReportPeriod,
  lastReport: ReportRow | undefined
): Promise<ReportWithPhoto[]> {
  let query = selectReportsInPeriod(database, period);
  if (lastReport) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('observedAt', 'reports.publicId'),
        '>',
        tuple(lastReport.observedAt, lastReport.publicId)
      )
    );
  }
  return query
    .leftJoin('reportPhotos', 'reportPhotos.publicId', 'reports.publicId')
    .selectAll('reports')
    .select('jpeg')
    .orderBy('observedAt')
    .orderBy('reports.publicId')
    .limit(PAGE_ROW_COUNT)
    .execute();
}

async function* iterateReports(
  database: Database,
  period: ReportPeriod
): AsyncGenerator<ReportWithPhoto> {
  let page: ReportWithPhoto[] = [];
  do {
    page = await listReportsAfter(database, period, page.at(-1));
    yield* page;
  } while (page.length === PAGE_ROW_COUNT);
}

/** Writes the reports of `period`, oldest first, to a CSV file and their photos beside it. */
export async function exportReports(
  database: Database,
  period: ReportPeriod,
  outputDirectory: string
): Promise<ExportTotals> {
  const totals = { reportCount: 0, photoCount: 0 };

  async function* writePhotos(reports: AsyncIterable<ReportWithPhoto>): AsyncGenerator<object> {
    for await (const { jpeg, ...report } of reports) {
      const photoPath = `${PHOTO_DIRECTORY_NAME}/${report.publicId}.jpg`;
      if (jpeg) {
        await writeFile(path.join(outputDirectory, photoPath), jpeg);
        totals.photoCount += 1;
      }
      totals.reportCount += 1;
      yield { ...report, note: escapeEmbeddedFormulas(report.note), photo: jpeg && photoPath };
    }
  }

  await createOutputDirectory(outputDirectory);
  await pipeline(
    iterateReports(database, period),
    writePhotos,
    stringify(CSV_OPTIONS),
    createWriteStream(path.join(outputDirectory, CSV_FILE_NAME))
  );
  return totals;
}
