import type { ITALIAN_TRANSLATIONS } from '../it';

import about from './about.json';
import alerts from './alerts.json';
import bulletin from './bulletin.json';
import common from './common.json';
import copper from './copper.json';
import crops from './crops.json';
import map from './map.json';
import reports from './reports.json';
import risk from './risk.json';
import settings from './settings.json';
import setup from './setup.json';
import share from './share.json';
import symptoms from './symptoms.json';
import terms from './terms.json';
import today from './today.json';
import weather from './weather.json';

export const ENGLISH_TRANSLATIONS: typeof ITALIAN_TRANSLATIONS = {
  about,
  alerts,
  bulletin,
  common,
  copper,
  crops,
  map,
  reports,
  risk,
  settings,
  setup,
  share,
  symptoms,
  terms,
  today,
  weather,
};
