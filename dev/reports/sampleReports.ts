import { createHash } from 'node:crypto';

import {
  DISTRICT_CELLS,
  findNearestMunicipality,
  getCellCenter,
  NEARBY_DAY_COUNT,
  type ReportContent,
  roundPosition,
} from '@rugiada/contract';
import { addCalendarDays, getLocalDate, getMonth, type LocalDate } from '@rugiada/server/calendar';
import type { Database } from '@rugiada/server/database/connection';
import type { ReportRow } from '@rugiada/server/reports/tables';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { invariant, range } from 'es-toolkit';
import seedrandom from 'seedrandom';

type Observation = Pick<ReportContent, 'category' | 'crop' | 'suspectedRiskCode'>;

/** What growers can see in the field, with the months (1-12) in which they see it. */
const SEASONAL_OBSERVATIONS: (Observation & { months: number[] })[] = [
  {
    category: 'disease_symptom',
    crop: 'vine',
    suspectedRiskCode: 'downy_mildew',
    months: [5, 6, 7],
  },
  {
    category: 'disease_symptom',
    crop: 'vine',
    suspectedRiskCode: 'powdery_mildew',
    months: [6, 7, 8],
  },
  { category: 'disease_symptom', crop: 'vine', suspectedRiskCode: 'botrytis', months: [9, 10] },
  { category: 'pest', crop: 'vine', suspectedRiskCode: 'berry_moth', months: [5, 6, 7, 8, 9] },
  { category: 'frost_damage', crop: 'vine', suspectedRiskCode: null, months: [4] },
  { category: 'hail_damage', crop: 'vine', suspectedRiskCode: null, months: [5, 6, 7, 8] },
  {
    category: 'disease_symptom',
    crop: 'olive',
    suspectedRiskCode: 'peacock_spot',
    months: [1, 2, 3, 4, 5, 10, 11, 12],
  },
  {
    category: 'disease_symptom',
    crop: 'olive',
    suspectedRiskCode: 'olive_knot',
    months: [1, 2, 3, 4, 11, 12],
  },
  { category: 'pest', crop: 'olive', suspectedRiskCode: 'olive_fly', months: [7, 8, 9, 10, 11] },
  { category: 'frost_damage', crop: 'olive', suspectedRiskCode: null, months: [1, 2] },
  { category: 'pest', crop: 'garden', suspectedRiskCode: null, months: [4, 5, 6, 7, 8, 9, 10] },
  { category: 'frost_damage', crop: 'garden', suspectedRiskCode: null, months: [1, 2, 3, 11, 12] },
  { category: 'other', crop: 'garden', suspectedRiskCode: null, months: [1, 2, 3, 9, 10, 11, 12] },
];

/** Repetition is the weight: mild damage is the most common. */
const WEIGHTED_SEVERITIES = [1, 1, 1, 2, 2, 3] as const;

/** Cells report in rotation, which spreads the reports evenly over the district on any date. */
const CELL_REPORT_INTERVAL_DAYS = 37;
/** Coprime with the interval. Adjacent cells report this many days apart. */
const ADJACENT_CELL_OFFSET_DAYS = 13;

const FIRST_DAYLIGHT_HOUR_UTC = 6;
const DAYLIGHT_HOUR_COUNT = 9;
const POSITION_JITTER_DEGREES = 0.04;

function pickRandomItem<Item>(items: readonly Item[], random: () => number): Item {
  const item = items[Math.floor(random() * items.length)];
  invariant(item !== undefined, 'items must not be empty');
  return item;
}

function createSampleReport(cellId: string, date: LocalDate): ReportRow {
  const seed = `${cellId}:${date}`;
  const random = seedrandom(seed);
  const observations = SEASONAL_OBSERVATIONS.filter(({ months }) =>
    months.includes(getMonth(date))
  );
  const { category, crop, suspectedRiskCode } = pickRandomItem(observations, random);
  const hourUtc = FIRST_DAYLIGHT_HOUR_UTC + random() * DAYLIGHT_HOUR_COUNT;
  const center = getCellCenter(cellId);
  const position = roundPosition({
    lat: center.lat + (random() - 0.5) * POSITION_JITTER_DEGREES,
    lon: center.lon + (random() - 0.5) * POSITION_JITTER_DEGREES,
  });
  return {
    // PostgreSQL accepts any 32 hexadecimal digits as a UUID.
    publicId: createHash('md5').update(seed).digest('hex'),
    observedAt: new Date(Date.parse(date) + hourUtc * millisecondsInHour),
    ...position,
    municipality: findNearestMunicipality(position)?.name ?? null,
    category,
    crop,
    variety: null,
    suspectedRiskCode,
    severity: pickRandomItem(WEIGHTED_SEVERITIES, random),
    note: '',
  };
}

function createSampleReportsOnDate(date: LocalDate): ReportRow[] {
  const epochDay = Date.parse(date) / millisecondsInDay;
  return DISTRICT_CELLS.filter(
    (_cell, index) =>
      (epochDay + index * ADJACENT_CELL_OFFSET_DAYS) % CELL_REPORT_INTERVAL_DAYS === 0
  ).map(cell => createSampleReport(cell.id, date));
}

/** Inserts the sample reports of the last two weeks that are not stored yet. */
export async function insertSampleReports(database: Database, currentTime: Date): Promise<void> {
  const reports = range(NEARBY_DAY_COUNT)
    .flatMap(ageDays =>
      createSampleReportsOnDate(addCalendarDays(getLocalDate(currentTime), -ageDays))
    )
    .filter(report => report.observedAt <= currentTime);
  await database
    .insertInto('reports')
    .values(reports)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
