import type { Level, RiskCode } from '@rugiada/contract';

import type { Messages, RiskReason } from '../../locales/messageKeys';
import type { Phase } from '../../models/season';

export interface AdviceSituation {
  level: Level;
  /** Undefined for the garden. */
  phase: Phase | undefined;
  isOutOfSeason: boolean;
  /** True when it is too late to protect before the infecting rain. */
  hasEventStarted: boolean;
  /** Those of the onset day and of the peak day. */
  reasons: RiskReason[];
}

/** Urgent advice is for levels 2 and 3 and has a headline. Routine advice is for 0 and 1. */
type UrgentAdviceId = keyof Messages['urgentAdvice'];
type RoutineAdviceId = keyof Messages['routineAdvice'];
type UrgentAdviceKey = `urgentAdvice.${UrgentAdviceId}`;
type RoutineAdviceKey = `routineAdvice.${RoutineAdviceId}`;
type AdviceRules<AdviceId> = Record<RiskCode, (situation: AdviceSituation) => AdviceId>;

const COPPER_ADVICE_KEYS: readonly (UrgentAdviceKey | RoutineAdviceKey)[] = [
  'routineAdvice.downySpreading',
  'urgentAdvice.downyBeforeRain',
  'urgentAdvice.downyAfterRain',
  'urgentAdvice.peacockBeforeRain',
  'urgentAdvice.peacockAfterRain',
  'urgentAdvice.knotWounds',
];

/** Copper has a pre-harvest interval, so no advice calls for it in these phases. */
function isNearHarvest(phase: Phase | undefined): boolean {
  return phase === 'veraison' || phase === 'ripening';
}

const LOW_LEVEL_RULES: AdviceRules<RoutineAdviceId> = {
  downy_mildew: ({ reasons }) =>
    reasons.includes('downyRuleNotMet') ? 'downyLow' : 'downyShortShoots',
  powdery_mildew: ({ reasons }) =>
    reasons.includes('powderyCriticalStage') ? 'powderyMonitor' : 'powderyLow',
  botrytis: () => 'botrytisLow',
  berry_moth: () => 'mothTraps',
  olive_fly: ({ phase }) => (phase === 'fruit_set' ? 'flyTraps' : 'flyLow'),
  peacock_spot: () => 'peacockLow',
  olive_knot: () => 'knotLow',
  garden_frost: ({ reasons }) =>
    reasons.includes('gardenLowGround') ? 'gardenLowGround' : 'gardenLow',
};

const MEDIUM_LEVEL_RULES: AdviceRules<RoutineAdviceId> = {
  downy_mildew: ({ phase, reasons }) => {
    if (isNearHarvest(phase)) return 'downyLate';
    return reasons.includes('downySecondary') ? 'downySpreading' : 'downyMonitor';
  },
  powdery_mildew: ({ phase }) => (isNearHarvest(phase) ? 'powderyLate' : 'powderyMonitor'),
  botrytis: ({ phase }) => (isNearHarvest(phase) ? 'botrytisBunches' : 'botrytisCanopy'),
  berry_moth: ({ phase, reasons }) => {
    if (isNearHarvest(phase)) return 'mothLate';
    return reasons.includes('mothFirstFlight') ? 'mothFirstFlight' : 'mothMonitor';
  },
  olive_fly: ({ phase }) => {
    if (phase === 'fruit_set') return 'flyTraps';
    return phase === 'ripening' ? 'flyHarvest' : 'flyMonitor';
  },
  peacock_spot: () => 'peacockMonitor',
  olive_knot: ({ phase }) => {
    if (isNearHarvest(phase)) return 'knotHarvest';
    return phase === 'flowering' ? 'knotFlowering' : 'knotPruning';
  },
  garden_frost: ({ reasons }) =>
    reasons.includes('gardenTenderCrops') ? 'gardenPrepare' : 'gardenWinter',
};

const HIGH_LEVEL_RULES: AdviceRules<UrgentAdviceId> = {
  downy_mildew: ({ phase, hasEventStarted }) => {
    if (isNearHarvest(phase)) return 'downyLate';
    return hasEventStarted ? 'downyAfterRain' : 'downyBeforeRain';
  },
  powdery_mildew: () => 'powderyProtect',
  botrytis: ({ phase }) => {
    if (phase === 'leaves') return 'botrytisShoots';
    if (phase === 'ripening') return 'botrytisHarvest';
    return phase === 'veraison' ? 'botrytisBunches' : 'botrytisFlowering';
  },
  berry_moth: () => 'mothSample',
  olive_fly: ({ phase }) => (phase === 'ripening' ? 'flyHarvest' : 'flySample'),
  peacock_spot: ({ phase, hasEventStarted }) => {
    if (isNearHarvest(phase)) return 'peacockHarvest';
    if (phase === 'flowering') return 'peacockFlowering';
    return hasEventStarted ? 'peacockAfterRain' : 'peacockBeforeRain';
  },
  olive_knot: ({ phase }) => {
    if (isNearHarvest(phase)) return 'knotHarvest';
    return phase === 'flowering' ? 'knotFlowering' : 'knotWounds';
  },
  garden_frost: ({ reasons }) =>
    reasons.includes('gardenTenderCrops') ? 'gardenCover' : 'gardenHardFrost',
};

export function selectUrgentAdvice(code: RiskCode, situation: AdviceSituation): UrgentAdviceKey {
  return `urgentAdvice.${HIGH_LEVEL_RULES[code](situation)}`;
}

export function selectRoutineAdvice(code: RiskCode, situation: AdviceSituation): RoutineAdviceKey {
  if (situation.isOutOfSeason) return 'routineAdvice.outOfSeason';
  const rules = situation.level === 0 ? LOW_LEVEL_RULES : MEDIUM_LEVEL_RULES;
  return `routineAdvice.${rules[code](situation)}`;
}

export function isCopperAdvice(key: UrgentAdviceKey | RoutineAdviceKey): boolean {
  return COPPER_ADVICE_KEYS.includes(key);
}
