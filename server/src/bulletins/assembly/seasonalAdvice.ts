import type { Crop, SeasonalAdvice, Variety } from '@rugiada/contract';
import { uniq } from 'es-toolkit';

import { getMonth, getMonthlyValue } from '../../calendar';
import type { Messages } from '../../locales/messageKeys';
import { BARK_DAMAGE_TEMPERATURE_C } from '../../models/olive/oliveKnot';
import { getPhase, type Phase } from '../../models/season';
import { findColdestImminentNight } from '../../models/weather/nights';

import type { AssemblyContext, VarietySeasons } from './context';

type TaskId = keyof Messages['seasonal'];
type WinterPeriod = 'earlyWinter' | 'midwinter' | 'lateWinter';

/** Dormancy lasts for months, so it has a task for each part of the winter. */
const TASKS_BY_PERIOD: Record<
  Exclude<Phase, 'dormant'> | WinterPeriod,
  { vine: TaskId; olive: TaskId }
> = {
  earlyWinter: { vine: 'vineRest', olive: 'oliveAfterHarvest' },
  midwinter: { vine: 'vinePruning', olive: 'oliveRest' },
  lateWinter: { vine: 'vineTying', olive: 'olivePruning' },
  budbreak: { vine: 'vineBudbreak', olive: 'oliveBudbreak' },
  leaves: { vine: 'vineLeaves', olive: 'oliveLeaves' },
  flowering: { vine: 'vineFlowering', olive: 'oliveFlowering' },
  fruit_set: { vine: 'vineFruitSet', olive: 'oliveFruitSet' },
  pit_hardening: { vine: 'vineFruitSet', olive: 'olivePitHardening' },
  veraison: { vine: 'vineVeraison', olive: 'oliveVeraison' },
  ripening: { vine: 'vineRipening', olive: 'oliveRipening' },
  post_harvest: { vine: 'vineAfterHarvest', olive: 'oliveAfterHarvest' },
};

const GARDEN_TASKS: readonly TaskId[] = [
  'gardenJanuary',
  'gardenFebruary',
  'gardenMarch',
  'gardenApril',
  'gardenMay',
  'gardenJune',
  'gardenJuly',
  'gardenAugust',
  'gardenSeptember',
  'gardenOctober',
  'gardenNovember',
  'gardenDecember',
];

const OLIVE_PRUNING_TASKS: readonly TaskId[] = ['olivePruning', 'oliveBudbreak'];

const FIRST_LATE_WINTER_MONTH = 3;
const FIRST_EARLY_WINTER_MONTH = 11;

export function listSeasonalAdvice(context: AssemblyContext): SeasonalAdvice[] {
  const gardenTaskId = getMonthlyValue(GARDEN_TASKS, getMonth(context.validDate));
  return [
    ...listCropAdvice(context, 'vine', context.vines),
    ...listCropAdvice(context, 'olive', context.olives),
    renderTask(context, 'garden', gardenTaskId, []),
  ];
}

function listCropAdvice(
  context: AssemblyContext,
  crop: 'vine' | 'olive',
  varieties: readonly VarietySeasons[]
): SeasonalAdvice[] {
  const { validDate } = context;
  const getTaskId = ({ getSeason }: VarietySeasons): TaskId => {
    const phase = getPhase(getSeason(validDate), validDate);
    const period = phase === 'dormant' ? getWinterPeriod(getMonth(validDate)) : phase;
    const taskId = TASKS_BY_PERIOD[period][crop];
    return OLIVE_PRUNING_TASKS.includes(taskId) && isHardFrostForecast(context)
      ? 'oliveRest'
      : taskId;
  };
  return uniq(varieties.map(getTaskId)).map(taskId => {
    const taskVarieties = varieties
      .filter(entry => getTaskId(entry) === taskId)
      .map(entry => entry.variety);
    return renderTask(context, crop, taskId, taskVarieties);
  });
}

function isHardFrostForecast({ upcomingNights }: AssemblyContext): boolean {
  const minTemperatureC = findColdestImminentNight(upcomingNights)?.minTemperatureC ?? Infinity;
  return minTemperatureC <= BARK_DAMAGE_TEMPERATURE_C;
}

function getWinterPeriod(month: number): WinterPeriod {
  if (month >= FIRST_EARLY_WINTER_MONTH) return 'earlyWinter';
  return month >= FIRST_LATE_WINTER_MONTH ? 'lateWinter' : 'midwinter';
}

function renderTask(
  { translator }: AssemblyContext,
  crop: Crop,
  taskId: TaskId,
  varieties: Variety[]
): SeasonalAdvice {
  return {
    crop,
    varieties,
    title: translator.translate(`seasonal.${taskId}.title`),
    body: translator.translate(`seasonal.${taskId}.body`),
  };
}
