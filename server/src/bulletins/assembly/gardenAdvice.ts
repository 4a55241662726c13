import type { FrostClass, GardenItem } from '@rugiada/contract';
import { memoize } from 'es-toolkit';

import { getMonth, type LocalDate } from '../../calendar';
import { listProtectionMonths } from '../../models/garden/protectionMonths';
import { findSafePlantingDate } from '../../models/garden/safePlanting';
import { type Vegetable, VEGETABLES } from '../../models/garden/vegetableCalendar';
import { findColdestImminentNight } from '../../models/weather/nights';

import type { AssemblyContext } from './context';

export function listGardenItems(context: AssemblyContext): GardenItem[] {
  const { validDate, upcomingNights, districtCell } = context;
  const getSafeDate = memoize((frostClass: FrostClass) =>
    findSafePlantingDate(frostClass, upcomingNights, validDate, districtCell?.lastFrostMonthDay)
  );
  return VEGETABLES.flatMap(vegetable =>
    listVegetableItems(context, vegetable, getSafeDate(vegetable.frostClass))
  );
}

function listVegetableItems(
  context: AssemblyContext,
  vegetable: Vegetable,
  safeDate: LocalDate | null
): GardenItem[] {
  const { validDate, upcomingNights, translator } = context;
  const { cropId, landrace, frostClass } = vegetable;
  const cropName = translator.translate(`gardenCrops.${cropId}`);
  const currentMonth = getMonth(validDate);
  const forecastMinimumC = findColdestImminentNight(upcomingNights)?.minTemperatureC ?? Infinity;

  const listItems = (
    months: number[],
    action: GardenItem['action'],
    sowingMethod: GardenItem['sowingMethod']
  ): GardenItem[] => {
    const isOutdoorPlanting = action === 'transplant' || sowingMethod === 'open_ground';
    return months.map(month => {
      const safeFrom = isOutdoorPlanting && month === currentMonth ? safeDate : null;
      return { cropId, cropName, landrace, frostClass, action, sowingMethod, safeFrom, month };
    });
  };
  return [
    ...listItems(vegetable.seedbedMonths, 'sow', 'seedbed'),
    ...listItems(vegetable.openGroundMonths, 'sow', 'open_ground'),
    ...listItems(vegetable.transplantMonths, 'transplant', null),
    ...listItems(listProtectionMonths(vegetable, currentMonth, forecastMinimumC), 'protect', null),
  ];
}
