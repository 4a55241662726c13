import { createInstance } from 'i18next';

import { ENGLISH_TRANSLATIONS } from '@/locales/en';
import { createFormatters } from '@/utils/formatters';

import { FIXTURE_TIME } from './bulletinFixtures';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { translation: ENGLISH_TRANSLATIONS } } });

export const t = i18n.t;
export const formatters = createFormatters('en', t, new Date(FIXTURE_TIME));
