import type { ITALIAN_TRANSLATIONS } from '@/locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ITALIAN_TRANSLATIONS };
  }
}
