import { Command } from 'commander';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { UsageError } from '../errors';
import { deleteReportsByPublicId } from '../reports/deletion';
import { exportReports } from '../reports/export';
import type { ReportPeriod } from '../reports/periodQuery';
import { summarizeReports, type SummaryRow } from '../reports/summary';

import { createArgumentParser, parseDateArgument } from './options';
import { runWithDependencies } from './runWithDependencies';

const SUMMARY_COLUMNS = [
  { title: 'Week of', width: 10 },
  { title: 'Municipality', width: 30 },
  { title: 'Crop', width: 6 },
  { title: 'Observation', width: 15 },
  { title: 'Reports', width: 7 },
  { title: 'Max severity', width: 12 },
];

const parseReportId = createArgumentParser(z.guid({ error: 'must be a UUID' }).toLowerCase());

function validatePeriod({ from, to }: ReportPeriod): void {
  if (from && to && from > to) {
    throw new UsageError(`--from ${from} must not be later than --to ${to}`);
  }
}

function createPeriodCommand(name: string): Command {
  return new Command(name)
    .option('--from <date>', 'first date of observation, YYYY-MM-DD', parseDateArgument)
    .option('--to <date>', 'last date of observation, YYYY-MM-DD', parseDateArgument)
    .hook('preAction', command => validatePeriod(command.opts()));
}

function formatSummaryLine(cells: (string | number)[]): string {
  return SUMMARY_COLUMNS.map(({ width }, index) => String(cells[index]).padEnd(width))
    .join('  ')
    .trimEnd();
}

/** Uses fixed column widths, because cli-table3 is too slow for tens of thousands of rows. */
function formatSummary(rows: SummaryRow[]): string {
  const header = formatSummaryLine(SUMMARY_COLUMNS.map(column => column.title));
  const lines = rows.map(row =>
    formatSummaryLine([
      row.weekStartDate,
      row.municipality ?? '(outside the district)',
      row.crop,
      row.suspectedRiskCode ?? row.category,
      row.reportCount,
      row.maxSeverity,
    ])
  );
  return [header, ...lines, `Total reports: ${sumBy(rows, row => row.reportCount)}`].join('\n');
}

function createSummarizeCommand(): Command {
  return createPeriodCommand('summarize')
    .description('Count reports by week and municipality')
    .option('--json', 'print JSON instead of a table')
    .action((options: ReportPeriod & { json?: boolean }) =>
      runWithDependencies(async ({ database }) => {
        const rows = await summarizeReports(database, options);
        console.log(options.json ? JSON.stringify(rows, null, 2) : formatSummary(rows));
      })
    );
}

function createExportCommand(): Command {
  return createPeriodCommand('export')
    .description('Write reports.csv and the photos to a directory')
    .argument('<output-directory>', 'a new or empty directory')
    .action((outputDirectory: string, period: ReportPeriod) =>
      runWithDependencies(async ({ database }) => {
        const { reportCount, photoCount } = await exportReports(database, period, outputDirectory);
        console.log(
          `Exported to ${outputDirectory}. Reports: ${reportCount}, photos: ${photoCount}`
        );
      })
    );
}

function appendReportId(text: string, previousIds: string[] = []): string[] {
  return [...previousIds, parseReportId(text)];
}

function createDeleteCommand(): Command {
  return new Command('delete')
    .description('Delete reports with their notes and photos')
    .argument('<ids...>', 'ids from an export or from GET /reports/nearby', appendReportId)
    .action((publicIds: string[]) =>
      runWithDependencies(async ({ database }) => {
        const reportCount = await deleteReportsByPublicId(database, publicIds);
        console.log(`Deleted reports: ${reportCount}`);
      })
    );
}

export function createReportsCommand(): Command {
  return new Command('reports')
    .description('Summarize, export and delete field reports')
    .addCommand(createSummarizeCommand())
    .addCommand(createExportCommand())
    .addCommand(createDeleteCommand());
}
