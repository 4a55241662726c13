import { type AlertType, alertTypeSchema, type Bulletin } from '@rugiada/contract';
import Table from 'cli-table3';

const LEGEND =
  'Levels: 0 low, 1 medium, 2 high, 3 very high, - missing data. A risk has its highest level among the varieties.';

/** One row for each bulletin, with the level of every hazard and risk on its date. */
export function formatLevelTable(bulletins: Iterable<Bulletin>): string {
  const types = alertTypeSchema.options;
  const table = new Table({
    head: ['date', ...types.map(type => type.replace('_', '\n'))],
    colAligns: ['left', ...types.map(() => 'center' as const)],
    style: { head: [], border: [], compact: true, 'padding-left': 0, 'padding-right': 0 },
  });
  for (const bulletin of bulletins) {
    table.push([bulletin.validDate, ...types.map(type => formatLevel(bulletin, type))]);
  }
  return `${table.toString()}\n${LEGEND}\n`;
}

function formatLevel({ hazards, risks, validDate }: Bulletin, type: AlertType): string {
  const levels = [
    ...hazards.filter(hazard => hazard.type === type && hazard.date === validDate),
    ...risks.filter(risk => risk.code === type),
  ].map(({ level }) => level);
  return levels.length > 0 ? String(Math.max(...levels)) : '-';
}
