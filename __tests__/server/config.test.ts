import { readFileSync } from 'node:fs';

import { parseConfig } from '@rugiada/server/config';

const DATABASE_URL = 'postgres://localhost/rugiada';

it('has the defaults that .env.example documents', () => {
  const example = readFileSync('.env.example', 'utf8');
  const { DATABASE_URL: _databaseUrl, ...defaults } = parseConfig({ DATABASE_URL });

  expect(example.match(/^# [A-Z_]+=.*$/gm)?.sort()).toEqual(
    Object.entries(defaults)
      .map(([name, value]) => `# ${name}=${value}`)
      .sort()
  );
});

it('reads an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

it("removes the trailing slash of a provider's URL", () => {
  const config = parseConfig({ DATABASE_URL, NASA_POWER_URL: 'http://localhost:8080/' });

  expect(config.NASA_POWER_URL).toBe('http://localhost:8080');
});

it('requires DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL must be a URL such as postgres://');
});

it('does not print an invalid DATABASE_URL, which can hold a password', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@localhost' })).toThrow(
    /DATABASE_URL must be(?!.*secret)/
  );
});

it.each([
  ['PORT', '70000', 'PORT must be an integer between 0 and 65535, received "70000"'],
  ['MAX_DAILY_PHOTO_MB', '0', 'MAX_DAILY_PHOTO_MB must be a positive number, received "0"'],
  ['NASA_POWER_URL', 'ftp://x', 'NASA_POWER_URL must be an http or https URL, received "ftp://x"'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(expectedMessage);
});
