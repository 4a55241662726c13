import { listBundleViolations } from '../../scripts/bundles/bundleRules';

function createBundleFixture(overrides = {}) {
  return { platform: 'ios', sizeBytes: 8_999_999, modulePaths: ['/mobile/index.ts'], ...overrides };
}

describe('listBundleViolations', () => {
  it('accepts a library directory named dev', () => {
    const modulePaths = ['/mobile/index.ts', '/node_modules/expo/src/dev/index.ts'];

    expect(listBundleViolations(createBundleFixture({ modulePaths }))).toEqual([]);
  });

  it.each(['/dev/app/DevApp.tsx', '/node_modules/react-native-web/dist/index.js'])(
    'reports the module %s',
    modulePath => {
      const bundle = createBundleFixture({ modulePaths: ['/mobile/index.ts', modulePath] });

      expect(listBundleViolations(bundle)).toEqual([
        `ios bundle contains the development module ${modulePath}`,
      ]);
    }
  );

  it('reports a bundle of 9 MB', () => {
    expect(listBundleViolations(createBundleFixture({ sizeBytes: 9_000_000 }))).toEqual([
      'ios bundle must be under 9000000 bytes, received 9000000',
    ]);
  });

  it('reports a source map with another path format', () => {
    expect(listBundleViolations(createBundleFixture({ modulePaths: ['index.ts'] }))).toEqual([
      'ios bundle has no /mobile/index.ts in its source map',
    ]);
  });
});
