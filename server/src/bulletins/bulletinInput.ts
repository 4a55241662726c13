import type { Language, Position, ReportContent } from '@rugiada/contract';

import type { WeatherHour } from '../weather/weatherHour';

export interface RecentReport
  extends Position, Pick<ReportContent, 'category' | 'crop' | 'suspectedRiskCode' | 'severity'> {
  observedAt: Date;
}

/** Everything that a bulletin depends on. */
export interface BulletinInput {
  cellId: string;
  elevationM: number | null;
  /** History and forecast in ascending time order. Hours may be absent. */
  hours: readonly WeatherHour[];
  reports: readonly RecentReport[];
  issuedAt: Date;
  currentTime: Date;
  language: Language;
}
