import type { Phenology } from '@rugiada/contract';

import { countDaysBetween, getYear, type LocalDate } from '../../calendar';
import { findPhaseDate, getPhase, hasReachedPhase, type Phase } from '../../models/season';

import type { AssemblyContext, VarietySeasons } from './context';

const STAGES_BY_PHASE: Record<Phase, Pick<Phenology, 'stage' | 'substage' | 'nextStage'>> = {
  dormant: { stage: 'dormant', substage: null, nextStage: 'budbreak' },
  budbreak: { stage: 'budbreak', substage: null, nextStage: 'leaves' },
  leaves: { stage: 'leaves', substage: null, nextStage: 'flowering' },
  flowering: { stage: 'flowering', substage: null, nextStage: 'fruit_set' },
  fruit_set: { stage: 'fruit_set', substage: null, nextStage: 'veraison' },
  pit_hardening: { stage: 'fruit_set', substage: 'pit_hardening', nextStage: 'veraison' },
  veraison: { stage: 'veraison', substage: null, nextStage: 'ripening' },
  ripening: { stage: 'ripening', substage: null, nextStage: 'dormant' },
  post_harvest: { stage: 'ripening', substage: 'post_harvest', nextStage: 'dormant' },
};

export function listPhenology({ vines, olives, validDate }: AssemblyContext): Phenology[] {
  return [
    ...vines.map(vine => createPhenology('vine', vine, validDate)),
    ...olives.map(olive => createPhenology('olive', olive, validDate)),
  ];
}

function createPhenology(
  crop: Phenology['crop'],
  { variety, getSeason }: VarietySeasons,
  date: LocalDate
): Phenology {
  const season = getSeason(date);
  const phase = getPhase(season, date);
  const stages = STAGES_BY_PHASE[phase];

  // Dormancy starts in one year's season and ends in the next year's.
  const year = getYear(date);
  const stageSeason = hasReachedPhase(season, phase, date)
    ? season
    : getSeason(`${year - 1}-12-31`);
  const nextStageSeason = hasReachedPhase(season, 'dormant', date)
    ? getSeason(`${year + 1}-01-01`)
    : season;
  const nextStageDate = findPhaseDate(nextStageSeason, stages.nextStage) ?? null;
  return {
    crop,
    variety,
    ...stages,
    stageDate: findPhaseDate(stageSeason, phase) ?? null,
    nextStageDate,
    daysToBudbreak:
      phase === 'dormant' && nextStageDate ? countDaysBetween(date, nextStageDate) : null,
  };
}
