import type { Language } from '@rugiada/contract';
import { mapValues, memoize, upperFirst } from 'es-toolkit';
import { createInstance } from 'i18next';

import { addCalendarDays, type LocalDate } from '../calendar';

import { englishMessages } from './en';
import { italianMessages } from './it';
import type { MessageKey } from './messageKeys';

const LOCALES = {
  it: { tag: 'it-IT', messages: italianMessages },
  en: { tag: 'en-GB', messages: englishMessages },
};

const SPACE_BEFORE_UNIT = / (?=°C|mm|cm|km\/h|µg)/g;
const NON_BREAKING_SPACE = '\u00a0';

export type MessageValues = Record<string, string | number | undefined>;

export interface Translator {
  /** Formats numbers in `values` for the language. */
  translate(key: MessageKey, values?: MessageValues): string;
  /** Capitalizes each message, since Italian weekdays are lower case, and joins them. */
  translateSentences(keys: readonly MessageKey[], values?: MessageValues): string;
  /** Returns the values of the `day` and `previousDay` placeholders. */
  getWeekdayValues(date: LocalDate): { day: string; previousDay: string };
  /** Returns a date such as "martedì 11 maggio". */
  formatDate(date: LocalDate): string;
}

export const getTranslator = memoize((language: Language): Translator => {
  const translate = createTranslateFunction(language);
  const formatWeekday = createDateFormatter(language, { weekday: 'long' });
  const formatDayAndMonth = createDateFormatter(language, { day: 'numeric', month: 'long' });
  return {
    translate,
    translateSentences: (keys, values) =>
      keys.map(key => upperFirst(translate(key, values))).join(' '),
    getWeekdayValues: memoize((date: LocalDate) => ({
      day: formatWeekday(date),
      previousDay: formatWeekday(addCalendarDays(date, -1)),
    })),
    formatDate: date => `${formatWeekday(date)} ${formatDayAndMonth(date)}`,
  };
});

function createTranslateFunction(language: Language): Translator['translate'] {
  const { tag, messages } = LOCALES[language];
  const i18n = createInstance();
  // With inline resources, initialization is synchronous. The output is plain text, not HTML.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: messages } },
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(tag, { signDisplay: 'negative' });
  const formatNumber = memoize((value: number) => numberFormat.format(value));
  // A bulletin has hundreds of messages. Resolving a key costs more than interpolating it.
  const getTemplate = memoize((key: MessageKey) =>
    i18n
      .t(key, { defaultValue: key, skipInterpolation: true })
      .replaceAll(SPACE_BEFORE_UNIT, NON_BREAKING_SPACE)
  );

  return (key, values = {}) => {
    const template = getTemplate(key);
    if (!template.includes('{{')) return template;
    const formattedValues = mapValues(values, value =>
      typeof value === 'number' ? formatNumber(value) : value
    );
    return i18n.services.interpolator.interpolate(template, formattedValues, language, {});
  };
}

function createDateFormatter(
  language: Language,
  options: Intl.DateTimeFormatOptions
): (date: LocalDate) => string {
  const dateFormat = new Intl.DateTimeFormat(LOCALES[language].tag, {
    ...options,
    timeZone: 'UTC',
  });
  return memoize((date: LocalDate) => dateFormat.format(Date.parse(date)));
}
