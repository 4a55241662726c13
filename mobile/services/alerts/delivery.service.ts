import type { Alert } from '@rugiada/contract';

import type { Clock } from '@/device/adapters';

import { type BulletinService, findCachedBulletin } from '../bulletin.service';
import type { LocalizationService } from '../localization.service';
import type { FarmProfile } from '../profile.service';
import type { StoredValue } from '../storage.service';

import type { NotificationAdapter } from './alertAdapters';
import { createAlertRecord } from './alertRecord';
import { isFrostType } from './alertTypes';
import { appendNextFrostNight, listFrostAlerts } from './frostAlerts';
import { planFrostNotifications } from './frostSchedule';
import type { InboxService } from './inbox.service';
import { isRelevantAlert, type NotificationPreference } from './notificationRules';
import type { NotifierService } from './notifier.service';

/** Decides which messages and frost nights reach the user. The caller serializes the calls. */
interface DeliveryService {
  deliverAlert(alert: Alert, farm: FarmProfile): Promise<void>;
  /** Schedules the cached bulletin's frost nights, in case no later check runs. */
  updateFrostSchedule(farm: FarmProfile): Promise<void>;
}

interface DeliveryServiceDependencies {
  bulletins: BulletinService;
  clock: Clock;
  inbox: InboxService;
  localization: LocalizationService;
  notificationPreferences: StoredValue<NotificationPreference[]>;
  notifications: NotificationAdapter;
  notifier: NotifierService;
}

export function createDeliveryService({
  bulletins,
  clock,
  inbox,
  localization,
  notificationPreferences,
  notifications,
  notifier,
}: DeliveryServiceDependencies): DeliveryService {
  /** Android before 13 grants the permission without asking, so the token records the consent. */
  async function canNotify({ deviceToken }: FarmProfile): Promise<boolean> {
    return deviceToken !== null && (await notifications.getPermission()) === 'granted';
  }

  function listSchedulableAlerts(farm: FarmProfile): Alert[] {
    const bulletin = findCachedBulletin(bulletins.cache.getValue(), farm);
    if (!bulletin) return [];
    return listFrostAlerts(bulletin, farm, localization)
      .filter(alert => isRelevantAlert(alert, farm, notificationPreferences.getValue()))
      .map(alert => appendNextFrostNight(alert, bulletin, farm, localization));
  }

  async function updateFrostSchedule(farm: FarmProfile): Promise<void> {
    await notifier.replaceSchedule(
      planFrostNotifications({
        currentTime: clock.getCurrentTime(),
        alerts: (await canNotify(farm)) ? listSchedulableAlerts(farm) : [],
        position: farm,
        shownNotifications: notifier.listShownNotifications(),
      })
    );
  }

  async function deliverAlert(alert: Alert, farm: FarmProfile): Promise<void> {
    if (!isRelevantAlert(alert, farm, notificationPreferences.getValue())) return;
    const bulletin = findCachedBulletin(bulletins.cache.getValue(), farm);
    const completeAlert = appendNextFrostNight(alert, bulletin, farm, localization);
    const record = createAlertRecord(completeAlert, farm, clock.getCurrentTime());
    try {
      if (await canNotify(farm)) await notifier.showNotification(record);
      if (isFrostType(alert.type)) await updateFrostSchedule(farm);
    } finally {
      await inbox.addEntry(record);
    }
  }

  return { deliverAlert, updateFrostSchedule };
}
