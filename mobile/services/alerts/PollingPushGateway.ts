import type { Position } from '@rugiada/contract';

import { findCachedBulletin } from '../bulletin.service';

import type { MessageHandler, PushGateway, PushGatewayDependencies } from './alertAdapters';
import { type AlertRecord, createAlertRecord, isDuplicateRecord } from './alertRecord';
import { isFrostType } from './alertTypes';
import { canPrepareForNight } from './nightHours';

function isDue({ alert, time }: AlertRecord): boolean {
  return !isFrostType(alert.type) || canPrepareForNight(alert.date, new Date(time));
}

/** Turns `GET /alerts` into messages. It emits an alert at every poll until it has been shown. */
export class PollingPushGateway implements PushGateway {
  private handler: MessageHandler | undefined;

  constructor(private readonly dependencies: PushGatewayDependencies) {}

  /** The token records the user's consent and never leaves the phone. */
  async register(): Promise<string | null> {
    const { notifications, generateUuid } = this.dependencies;
    return (await notifications.requestPermission()) === 'granted' ? generateUuid() : null;
  }

  onMessage(handler: MessageHandler): void {
    this.handler = handler;
  }

  async poll(): Promise<void> {
    const { bulletins, localization, profile, getCurrentTime } = this.dependencies;
    const farm = profile.getValue();
    const language = localization.getLanguage();
    if (!farm) return;

    const { alerts, issuedAt } = await bulletins.fetchAlerts(farm);
    if (alerts.length > 0) await this.updateBulletin(farm, issuedAt);

    // The server lists the most urgent alert first.
    for (const alert of alerts) {
      const isObsolete = profile.getValue() !== farm || localization.getLanguage() !== language;
      if (isObsolete) return;
      if (this.isPending(createAlertRecord(alert, farm, getCurrentTime()))) {
        await this.handler?.(alert);
      }
    }
  }

  /** Delivery reads the coming frost nights from the cache, but proceeds if this request fails. */
  private async updateBulletin(position: Position, issuedAt: string): Promise<void> {
    const { bulletins } = this.dependencies;
    if (findCachedBulletin(bulletins.cache.getValue(), position)?.issuedAt === issuedAt) return;
    await bulletins.fetchBulletin(position).catch(console.warn);
  }

  private isPending(record: AlertRecord): boolean {
    const wasShown = this.dependencies
      .listShownNotifications()
      .some(shownRecord => isDuplicateRecord(record, shownRecord));
    return !wasShown && isDue(record);
  }
}
