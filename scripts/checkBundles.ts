import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithError, UsageError } from '@rugiada/server/errors';

import { type Bundle, checkExportRequiresApiUrl, exportBundles } from './bundles/bundleExport';
import { listBundleViolations } from './bundles/bundleRules';
import { checkNativeConfig } from './bundles/nativeConfig';

const BYTES_PER_MEGABYTE = 1_000_000;

function formatBundleSummary({ platform, format, sizeBytes, modulePaths }: Bundle): string {
  const sizeMb = (sizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
  return `${platform}: ${sizeMb} MB of ${format}, ${modulePaths.length} modules`;
}

async function checkBundles(): Promise<void> {
  await checkNativeConfig();
  console.log('Permissions and entitlements match the expected list');

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rugiada-bundles-'));
  try {
    checkExportRequiresApiUrl(outputDirectory);
    console.log('An export without EXPO_PUBLIC_API_URL fails');

    const bundles = exportBundles(outputDirectory);
    console.log(bundles.map(formatBundleSummary).join('\n'));
    const violations = bundles.flatMap(listBundleViolations);
    if (violations.length > 0) throw new UsageError(violations.join('\n'));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles().catch(exitWithError);
