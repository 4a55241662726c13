import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Argument, program } from 'commander';

import { generateDocument } from './generateDocument';
import { generateTiles } from './generateTiles';
import { listLabelCandidates } from './labelCandidates';
import { placeLabels } from './placeLabels';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/map');

const GENERATORS = {
  tiles: generateTiles,
  document: () => generateDocument(placeLabels(listLabelCandidates())),
};

async function generateAssets(assetNames: (keyof typeof GENERATORS)[]): Promise<void> {
  for (const assetName of assetNames) {
    const json = `${JSON.stringify(await GENERATORS[assetName](), null, 1)}\n`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${assetName}.json`), json);
    console.log(`${assetName}.json: ${Buffer.byteLength(json)} bytes`);
  }
}

const ASSET_NAMES = Object.keys(GENERATORS);

program
  .description('Renders the offline map from REFERENCE_DATA_DIRECTORY/map into mobile/assets/map')
  .addArgument(
    new Argument('[assets...]', 'files to generate').choices(ASSET_NAMES).default(ASSET_NAMES)
  )
  .action(generateAssets)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
