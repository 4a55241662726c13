import type { Alert, Bulletin } from '@rugiada/contract';

import { addCalendarDays } from '@/utils/dates';
import { createFormatters } from '@/utils/formatters';

import type { LocalizationService } from '../localization.service';
import type { CropSelection } from '../profile.service';

import { isFrostType } from './alertTypes';
import { listFrostNights } from './frostNights';

/**
 * Returns an alert for each frost night of `bulletin`, in date order. The text states the
 * forecast's day, because a scheduled notification can appear days after it.
 */
export function listFrostAlerts(
  bulletin: Bulletin,
  selection: CropSelection,
  localization: LocalizationService
): Alert[] {
  const { t } = localization.i18n;
  const { formatDate } = createFormatters(
    localization.getLanguage(),
    t,
    new Date(bulletin.issuedAt)
  );
  return listFrostNights(bulletin, selection).map(({ type, level, date, crop }) => ({
    type,
    level,
    date,
    crop,
    variety: null,
    title: t(`alerts.frost.title.${type}`, {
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
  selection: CropSelection,
  { i18n }: LocalizationService
): Alert {
  if (!bulletin || !isFrostType(alert.type)) return alert;
  const nextDate = addCalendarDays(alert.date, 1);
  return listFrostNights(bulletin, selection).some(({ date }) => date === nextDate)
    ? { ...alert, body: `${alert.body} ${i18n.t('alerts.frost.nextNight')}` }
    : alert;
}
