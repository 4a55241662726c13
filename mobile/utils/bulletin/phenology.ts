import type { Phenology } from '@rugiada/contract';
import type { TFunction } from 'i18next';

export function formatStageName({ crop, stage, substage }: Phenology, t: TFunction): string {
  if (substage === 'pit_hardening') return t('terms.stage.olive.pit_hardening');
  return t(`terms.stage.${crop}.${substage ?? stage}`);
}
