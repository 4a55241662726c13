import {
  type Alert,
  type AlertType,
  type Bulletin,
  getRiskLevel,
  type HazardDay,
  MIN_ACTION_LEVEL,
  type Risk,
} from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';

import { countDaysBetween, getLocalDate, type LocalDate } from '../calendar';
import { getTranslator } from '../locales/translator';
import { calculateGardenFrostScore } from '../models/garden/gardenFrost';

const MAX_LEAD_DAYS = 2;

/** An earlier frost alert would use up the notification that is needed on the day itself. */
const MAX_FROST_LEAD_TIME_MS = millisecondsInDay;

/** These destroy a crop within hours. Every other type has priority 0. */
const PRIORITY_BY_TYPE: Partial<Record<AlertType, number>> = {
  frost: 3,
  garden_frost: 2,
  hail: 1,
  wind: 1,
  flood: 1,
};

/** Returns the hazards and risks that need action, most urgent first. */
export function listAlerts(bulletin: Bulletin, currentTime: Date): Alert[] {
  const currentDate = getLocalDate(currentTime);
  const imminentHazards = bulletin.hazards.filter(
    hazard => isWithinLeadDays(hazard.date, currentDate) && isDue(hazard, currentTime.getTime())
  );
  const hazardAlerts = imminentHazards
    .filter(needsAction)
    .map(hazard => createHazardAlert(bulletin, hazard));
  const riskAlerts = bulletin.risks
    .filter(risk => needsAction(risk) && !isActionDeferred(risk))
    .filter(risk => isWithinLeadDays(risk.peakDate, currentDate))
    .flatMap(risk =>
      risk.code === 'garden_frost'
        ? listGardenFrostAlerts(bulletin, risk, imminentHazards)
        : createRiskAlert(bulletin, risk)
    );
  return orderBy(
    [...hazardAlerts, ...riskAlerts],
    [alert => PRIORITY_BY_TYPE[alert.type] ?? 0, 'level', 'date'],
    ['desc', 'desc', 'asc']
  );
}

function needsAction({ level }: Pick<Alert, 'level'>): boolean {
  return level >= MIN_ACTION_LEVEL;
}

/** Copper is the only action against peacock spot, and it waits during flowering and harvest. */
function isActionDeferred({ code, isCopperAdvised }: Risk): boolean {
  return code === 'peacock_spot' && !isCopperAdvised;
}

function isWithinLeadDays(date: LocalDate, currentDate: LocalDate): boolean {
  return date >= currentDate && countDaysBetween(currentDate, date) <= MAX_LEAD_DAYS;
}

function isDue({ type, startsAt, endsAt }: HazardDay, currentTimeMs: number): boolean {
  if (startsAt === null || endsAt === null) return true;
  const isTooEarly =
    type === 'frost' && Date.parse(startsAt) - currentTimeMs > MAX_FROST_LEAD_TIME_MS;
  return !isTooEarly && Date.parse(endsAt) > currentTimeMs;
}

function createAlert({ language }: Bulletin, alert: Omit<Alert, 'title'>): Alert {
  const translator = getTranslator(language);
  const title = translator.translate(`alerts.titles.${alert.type}`, {
    level: translator.translate(alert.level === 3 ? 'alerts.veryHigh' : 'alerts.high'),
    ...translator.getWeekdayValues(alert.date),
  });
  return { ...alert, title };
}

function createHazardAlert(
  bulletin: Bulletin,
  { type, level, date, action, note }: HazardDay
): Alert {
  return createAlert(bulletin, {
    type,
    level,
    date,
    crop: null,
    variety: null,
    body: `${action}. ${note}`,
  });
}

function createRiskAlert(
  bulletin: Bulletin,
  { code, level, peakDate, crop, variety, headline }: Risk
): Alert {
  return createAlert(bulletin, {
    type: code,
    level,
    date: peakDate,
    crop,
    variety,
    body: `${headline}.`,
  });
}

/**
 * Garden frost shares the suppression period of frost, so it is due when frost is. Each night is
 * rated by itself, or a colder night in two days would hide the first one.
 */
function listGardenFrostAlerts(
  bulletin: Bulletin,
  risk: Risk,
  imminentHazards: readonly HazardDay[]
): Alert[] {
  const body = getTranslator(bulletin.language).translate('alerts.gardenFrostBody');
  return imminentHazards
    .filter(({ type, level }) => type === 'frost' && level > 0)
    .map(({ date }) => {
      const forecastDay = bulletin.forecast.find(day => day.date === date);
      const minTemperatureC = forecastDay?.nightMinimumC ?? forecastDay?.tMin ?? Infinity;
      const level =
        date === risk.peakDate
          ? risk.level
          : getRiskLevel(calculateGardenFrostScore(date, minTemperatureC));
      return createAlert(bulletin, {
        type: risk.code,
        level,
        date,
        crop: risk.crop,
        variety: null,
        body,
      });
    })
    .filter(needsAction);
}
