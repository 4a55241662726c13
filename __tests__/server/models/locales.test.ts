import { englishMessages } from '@rugiada/server/locales/en/index';
import { italianMessages } from '@rugiada/server/locales/it/index';
import { getTranslator } from '@rugiada/server/locales/translator';
import { flattenObject, mapValues } from 'es-toolkit';

/** English can name a night by one weekday where Italian uses two. */
function listValuePlaceholders(messages) {
  return mapValues(flattenObject(messages), message =>
    message.match(/{{(?!day|previousDay)\w+}}/g)?.sort()
  );
}

it('quotes the same values in both languages', () => {
  expect(listValuePlaceholders(englishMessages)).toEqual(listValuePlaceholders(italianMessages));
});

it.each([
  ['it', '-2,5\u00a0°C'],
  ['en', '-2.5\u00a0°C'],
] as const)('uses the decimal separator of %s', (language, expectedText) => {
  expect(
    getTranslator(language).translate('reasons.flyCold', { meanTemperature3Days: -2.5 })
  ).toContain(expectedText);
});

describe.each([
  ['Italian', italianMessages],
  ['English', englishMessages],
])('%s messages', (_, messages) => {
  const entries: [string, string][] = Object.entries(flattenObject(messages));

  it('have no relative day, which would be wrong in a cached bulletin', () => {
    const relativeDay = /\b(oggi|domani|ieri|stanotte|stasera|today|tomorrow|tonight|yesterday)\b/i;

    expect(entries.filter(([, message]) => relativeDay.test(message))).toEqual([]);
  });

  it.each([
    [/\.(headline|action\d)$/, 55],
    [/\.shortAction$/, 38],
    [/^seasonal.*title$/, 40],
  ])(
    'with keys matching %s have at most %d characters and no full stop',
    (keyPattern, maxLength) => {
      const lines = entries
        .filter(([key]) => keyPattern.test(key))
        .map(([, message]) => message.replaceAll(/{{\w+}}/g, 'Wednesday'));

      expect(lines).not.toEqual([]);
      expect(lines.filter(line => line.length > maxLength || line.endsWith('.'))).toEqual([]);
    }
  );
});
