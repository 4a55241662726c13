export const OPEN_METEO_URL = 'https://open-meteo.com/';
export const CIVIL_PROTECTION_URL = 'https://centrofunzionale.regione.campania.it/';
