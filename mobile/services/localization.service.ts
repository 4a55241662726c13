// i18next selects plurals with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';

import { type Language, languageSchema } from '@rugiada/contract';
import { createInstance, type i18n as I18n } from 'i18next';

import { ENGLISH_TRANSLATIONS } from '@/locales/en';
import { ITALIAN_TRANSLATIONS } from '@/locales/it';

import type { Preferences } from './preferences.service';
import type { StoredValue } from './storage.service';

export interface LocalizationService {
  /** Follows the language preference, also when no React tree is mounted. */
  i18n: I18n;
  getLanguage(): Language;
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return languageSchema.safeParse(languageCode).success;
}

export function createLocalizationService(
  preferences: StoredValue<Preferences>,
  systemLanguages: (string | null)[]
): LocalizationService {
  const systemLanguage = systemLanguages.find(isSupportedLanguage) ?? 'it';

  function getLanguage(): Language {
    const { language } = preferences.getValue();
    return language === 'system' ? systemLanguage : language;
  }

  const i18n = createInstance();
  void i18n.init({
    lng: getLanguage(),
    resources: {
      it: { translation: ITALIAN_TRANSLATIONS },
      en: { translation: ENGLISH_TRANSLATIONS },
    },
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  preferences.subscribe(() => void i18n.changeLanguage(getLanguage()));

  return { i18n, getLanguage };
}
