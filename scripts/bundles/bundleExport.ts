import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo, spawnExpo } from './expoCli';

export interface Bundle {
  platform: string;
  format: 'Hermes bytecode' | 'JavaScript';
  sizeBytes: number;
  /** From the source map, which omits JSON modules. An example is "/mobile/App.tsx". */
  modulePaths: string[];
}

const PLATFORMS = ['android', 'ios'];

/** The hermes-compiler package has no binary for Arm Linux. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readBundle(outputDirectory: string, platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  return {
    platform,
    format: bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript',
    sizeBytes: statSync(bundlePath).size,
    modulePaths: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  };
}

export function exportBundles(outputDirectory: string): Bundle[] {
  // Without --clear, Metro reuses the EXPO_PUBLIC_API_URL of an earlier export.
  const options = ['--clear', '--source-maps', ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])];
  runExpo(['export', '--output-dir', outputDirectory, ...options]);
  return PLATFORMS.map(platform => readBundle(outputDirectory, platform));
}

export function checkExportRequiresApiUrl(outputDirectory: string): void {
  const { status, stderr } = spawnExpo(['export', '--output-dir', outputDirectory], undefined);
  assert.notEqual(status, 0, 'expo export succeeded without EXPO_PUBLIC_API_URL');
  assert.match(stderr, /EXPO_PUBLIC_API_URL must be/);
}
