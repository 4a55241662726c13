import { findDistrictCell } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/connection';
import { HttpError } from '../http/problems';
import { isCellRegistered } from '../weather/cellRepository';

/** A new cell costs up to 19 of the 1,500 daily calls that all outside cells share. */
const MAX_NEW_CELLS_PER_DAY = 20;

type CellLimitCheck = (request: FastifyRequest, cellId: string) => Promise<void>;

/** Limits the cells outside the district that one address adds. Known cells are not counted. */
export function createOutsideCellLimit(app: FastifyInstance, database: Database): CellLimitCheck {
  const countNewCell = app.createRateLimit({
    max: MAX_NEW_CELLS_PER_DAY,
    timeWindow: millisecondsInDay,
  });
  return async (request, cellId) => {
    if (findDistrictCell(cellId) || (await isCellRegistered(database, cellId))) {
      return;
    }
    const limit = await countNewCell(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new HttpError(
        503,
        `An address may request ${MAX_NEW_CELLS_PER_DAY} new cells outside the district a day`,
        limit.ttlInSeconds
      );
    }
  };
}
