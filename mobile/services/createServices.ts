import type { Adapters } from '@/device/adapters';

import { type AlertService, createAlertService } from './alerts/alerts.service';
import { type BulletinService, createBulletinService } from './bulletin.service';
import { createLocalizationService, type LocalizationService } from './localization.service';
import { createPreferencesStore, type Preferences } from './preferences.service';
import { createProfileStore, type ProfileStore } from './profile.service';
import { createReportService, type ReportService } from './reports/reports.service';
import { createStorageService, type StorageService, type StoredValue } from './storage.service';
import { createTreatmentService, type TreatmentService } from './treatments.service';

export interface Services extends Adapters {
  storage: StorageService;
  profile: ProfileStore;
  preferences: StoredValue<Preferences>;
  localization: LocalizationService;
  bulletins: BulletinService;
  treatments: TreatmentService;
  reports: ReportService;
  alerts: AlertService;
  deleteLocalData(): Promise<void>;
  /** Does what a mounted app would: loads storage, checks alerts and sends the due reports. */
  runBackgroundTask(): Promise<void>;
}

/** Builds the app's services without any I/O. `storage.loadAll()` must resolve before their use. */
export function createServices(adapters: Adapters): Services {
  const storage = createStorageService(adapters.keyValueStorage);
  const profile = createProfileStore(storage);
  const preferences = createPreferencesStore(storage);
  const localization = createLocalizationService(preferences, adapters.listSystemLanguages());
  const dependencies = { ...adapters, storage, profile, preferences, localization };

  const bulletins = createBulletinService(dependencies);
  const treatments = createTreatmentService(storage);
  const reports = createReportService(dependencies);
  const alerts = createAlertService({ ...dependencies, bulletins });

  async function deleteLocalData(): Promise<void> {
    // In this order a failure of either reset keeps the profile, so the user can try again.
    await reports.resetService();
    await alerts.resetService();
    await storage.clearAll();
  }

  async function runBackgroundTask(): Promise<void> {
    await storage.loadAll();
    try {
      await alerts.runBackgroundCheck();
    } finally {
      await reports.sendDueRequests();
    }
  }

  return {
    ...dependencies,
    bulletins,
    treatments,
    reports,
    alerts,
    deleteLocalData,
    runBackgroundTask,
  };
}
