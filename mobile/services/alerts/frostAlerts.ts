import { type Alert, type Bulletin, type HazardDay, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { sortBy } from 'es-toolkit';

import { addCalendarDays, formatIsoDate } from '@/utils/dates';
import { createFormatters } from '@/utils/formatters';

import type { LocalizationService } from '../localization.service';
import { isFrostType } from './alertTypes';

/** A forecast for a later night is too uncertain to notify without another check. */
const MAX_FROST_LEAD_DAYS = 5;

function listFrostNights({ hazards, issuedAt }: Bulletin): HazardDay[] {
  const lastDate = addCalendarDays(formatIsoDate(new Date(issuedAt)), MAX_FROST_LEAD_DAYS);
  const frostNights = hazards.filter(
    ({ type, level, date }) => type === 'frost' && level >= MIN_ACTION_LEVEL && date <= lastDate
  );
  return sortBy(frostNights, ['date']);
}

/**
 * Returns an alert for each frost night of `bulletin`, in date order. The text states the
 * forecast's day, because a scheduled notification can appear days after it.
 */
export function listFrostAlerts(bulletin: Bulletin, localization: LocalizationService): Alert[] {
  const { t } = localization.i18n;
  const { formatDate } = createFormatters(
    localization.getLanguage(),
    t,
    new Date(bulletin.issuedAt)
  );
  return listFrostNights(bulletin).map(({ type, level, date }) => ({
    type,
    level,
    date,
    crop: null,
    variety: null,
    title: t('alerts.frost.title', {
      previousDay: formatDate(addCalendarDays(date, -1), 'EEEE'),
      day: formatDate(date, 'EEEE'),
      level: t(`terms.level.${level}`).toLowerCase(),
    }),
    body: t('alerts.frost.body', { issueDay: formatDate(bulletin.issuedAt, 'EEEE') }),
  }));
}

/** Suppression can delay the next night's own notification, so a frost alert also announces it. */
export function appendNextFrostNight(
  alert: Alert,
  bulletin: Bulletin | undefined,
  { i18n }: LocalizationService
): Alert {
  if (!bulletin || !isFrostType(alert.type)) return alert;
  const nextDate = addCalendarDays(alert.date, 1);
  return listFrostNights(bulletin).some(({ date }) => date === nextDate)
    ? { ...alert, body: `${alert.body} ${i18n.t('alerts.frost.nextNight')}` }
    : alert;
}
