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
  const weekdayFormat = new Intl.DateTimeFormat(tag, { timeZone: 'UTC', weekday: 'long' });
  const dayMonthFormat = new Intl.DateTimeFormat(tag, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
  });

  const formatWeekday = (date: LocalDate): string => weekdayFormat.format(Date.parse(date));
  const translate = (key: MessageKey, values: MessageValues = {}): string =>
    i18n.t(key, {
      replace: mapValues(values, value =>
        typeof value === 'number' ? numberFormat.format(value) : value
      ),
    });

  return {
    translate,
    translateSentences: (keys, values) =>
      keys.map(key => upperFirst(translate(key, values))).join(' '),
    getWeekdayValues: date => ({
      day: formatWeekday(date),
      previousDay: formatWeekday(addCalendarDays(date, -1)),
    }),
    formatDate: date => `${formatWeekday(date)} ${dayMonthFormat.format(Date.parse(date))}`,
  };
});
