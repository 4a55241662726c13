import type { Bulletin, Phenology, Variety } from '@rugiada/contract';
import type { TFunction } from 'i18next';

export function listPhenology(bulletin: Bulletin, varieties: readonly Variety[]): Phenology[] {
  return bulletin.phenology.filter(({ variety }) => varieties.includes(variety));
}

export function formatStageName({ crop, stage, substage }: Phenology, t: TFunction): string {
  if (substage === 'pit_hardening') return t('terms.stage.olive.pit_hardening');
  return t(`terms.stage.${crop}.${substage ?? stage}`);
}
