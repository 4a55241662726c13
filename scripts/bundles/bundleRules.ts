import type { Bundle } from './bundleExport';

const BUNDLE_SIZE_LIMIT_BYTES = 9_000_000;
const ENTRY_MODULE_PATH = '/mobile/index.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/dev\/|\/node_modules\/react-native-web\//;

/** Returns one message for each release rule that `bundle` breaks. */
export function listBundleViolations({ platform, sizeBytes, modulePaths }: Bundle): string[] {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  // If Metro changed its path format, the pattern above would match nothing and pass unnoticed.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`has no ${ENTRY_MODULE_PATH} in its source map`);
  }
  if (sizeBytes >= BUNDLE_SIZE_LIMIT_BYTES) {
    violations.push(`must be under ${BUNDLE_SIZE_LIMIT_BYTES} bytes, received ${sizeBytes}`);
  }
  return violations.map(violation => `${platform} bundle ${violation}`);
}
