import {
  type Bulletin,
  findDistrictCell,
  getCellId,
  type Language,
  type Position,
} from '@rugiada/contract';
import { memoize } from 'es-toolkit';

import { getLocalTimeMs, listDates, type LocalDate } from '../calendar';
import { getHistoryStartDate } from '../models/weather/timeline';
import type { WeatherHour } from '../weather/weatherHour';

import { createBulletin } from './createBulletin';

/** 05:30, the time of the server's morning ingestion. */
const MORNING_ISSUE_HOUR = 5.5;

interface ReplayOptions {
  /** Recorded weather in ascending time order. */
  hours: readonly WeatherHour[];
  position: Position;
  fromDate: LocalDate;
  toDate: LocalDate;
  language: Language;
  /** The local times of each day's bulletins. 5.5 is 05:30. */
  localHours?: readonly number[];
}

/**
 * Yields the bulletins that the server would have issued with a perfect forecast.
 * The `issuedAt` of each is its simulated current time.
 */
export function* replayBulletins(options: ReplayOptions): Generator<Bulletin> {
  const { position, fromDate, toDate, language, localHours = [MORNING_ISSUE_HOUR] } = options;
  const cellId = getCellId(position);
  const elevationM = findDistrictCell(cellId)?.elevationM ?? null;
  // Without this, every bulletin would scan the earlier years of a long record.
  const listHoursFrom = memoize((startMs: number) =>
    options.hours.filter(hour => hour.timeMs >= startMs)
  );
  for (const date of listDates(fromDate, toDate)) {
    const hours = listHoursFrom(getLocalTimeMs(getHistoryStartDate(date), 0));
    for (const localHour of localHours) {
      const currentTime = new Date(getLocalTimeMs(date, localHour));
      yield createBulletin({
        cellId,
        elevationM,
        hours,
        reports: [],
        issuedAt: currentTime,
        currentTime,
        language,
      });
    }
  }
}
