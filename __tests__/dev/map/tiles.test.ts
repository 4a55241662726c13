import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from 'es-toolkit';

import { listTiles } from '../../../scripts/map/projection';
import { getTileKey, listStoredTiles } from '../../../scripts/map/tileGrid';

const ASSET_DIRECTORY = path.join(__dirname, '../../../mobile/assets/map');

it('keeps the generated files within 3 MB', () => {
  const totalBytes = sumBy(
    readdirSync(ASSET_DIRECTORY),
    fileName => statSync(path.join(ASSET_DIRECTORY, fileName)).size
  );

  expect(totalBytes).toBeLessThanOrEqual(3_000_000);
});

it('bundles every tile of the map bounds at zooms 10 and 12', () => {
  const imagesByKey = JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, 'tiles.json'), 'utf8'));

  expect(Object.keys(imagesByKey)).toEqual([10, 12].flatMap(listTiles).map(getTileKey));
});

it.each([
  [{ z: 10, x: 553, y: 383 }, ['10/553/383']],
  [{ z: 11, x: 1107, y: 766 }, ['12/2214/1532', '12/2215/1532', '12/2214/1533', '12/2215/1533']],
  [{ z: 12, x: 2214, y: 1532 }, ['12/2214/1532']],
])('composes tile %j from stored tiles', (tile, expectedKeys) => {
  expect(listStoredTiles(tile).map(getTileKey)).toEqual(expectedKeys);
});
