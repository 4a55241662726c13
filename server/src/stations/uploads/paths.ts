/** The station's token completes the path, because the Ecowitt protocol has no password field. */
export const ECOWITT_PATH_PREFIX = '/stations/ecowitt/';

export const WUNDERGROUND_PATH = '/weatherstation/updateweatherstation.php';
