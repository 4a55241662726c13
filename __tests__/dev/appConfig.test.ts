import createConfig from '@/app.config';
import englishStrings from '@/locales/native/en.json';
import italianStrings from '@/locales/native/it.json';

function createConfigForUrl(apiUrl, nodeEnvironment = 'production') {
  jest.replaceProperty(process, 'env', { NODE_ENV: nodeEnvironment, EXPO_PUBLIC_API_URL: apiUrl });
  return createConfig({ config: {} });
}

function getPlainHttpSettings(config) {
  const [, buildProperties] = config.plugins.find(([name]) => name === 'expo-build-properties');
  return {
    android: buildProperties.android.usesCleartextTraffic,
    ios: config.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking,
  };
}

afterEach(() => jest.restoreAllMocks());

describe('production app config', () => {
  it.each([
    undefined,
    '',
    'rugiada.example',
    'localhost:3000',
    'https://',
    'ftp://rugiada.example',
    'http://rugiada.example',
    'http://172.32.0.1:3000',
    'http://192.168.1.20.rugiada.example',
  ])('refuses a release with EXPO_PUBLIC_API_URL %p', apiUrl => {
    expect(() => createConfigForUrl(apiUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be the https:// URL'
    );
  });

  it('needs no URL outside a release', () => {
    expect(() => createConfigForUrl(undefined, 'development')).not.toThrow();
  });

  it('disallows plain HTTP for an https server', () => {
    const config = createConfigForUrl('https://rugiada.example/api');

    expect(getPlainHttpSettings(config)).toEqual({ android: false, ios: false });
  });

  it.each([
    'http://192.168.1.20:3000',
    'http://10.0.2.2:3000',
    'http://172.20.10.2:3000',
    'http://localhost:3000',
    'http://laptop.local:3000',
  ])('allows plain HTTP for the local server %s', apiUrl => {
    expect(getPlainHttpSettings(createConfigForUrl(apiUrl))).toEqual({ android: true, ios: true });
  });

  it('has the same permission texts in Italian and English', () => {
    expect(Object.keys(italianStrings.ios)).toEqual(Object.keys(englishStrings.ios));
  });
});
