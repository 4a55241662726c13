import { type FrostClass, GARDEN_CROP_IDS, type GardenCropId } from '@rugiada/contract';

/** Months are 1 to 12. */
export interface Vegetable {
  cropId: GardenCropId;
  frostClass: FrostClass;
  landrace: string | null;
  seedbedMonths: number[];
  openGroundMonths: number[];
  transplantMonths: number[];
  harvestMonths: number[];
}

type CalendarRow = [
  frostClass: FrostClass,
  seedbedMonths: number[],
  openGroundMonths: number[],
  transplantMonths: number[],
  harvestMonths: number[],
];

/** Mostly model-compiled, and not reviewed by an agronomist. */
const CALENDAR: Record<GardenCropId, CalendarRow> = {
  tomato: ['tender', [2, 3], [], [5, 6], [7, 8, 9, 10]],
  sweet_pepper: ['very_tender', [2, 3], [], [5, 6], [7, 8, 9, 10]],
  chilli: ['very_tender', [2, 3], [], [5, 6], [8, 9, 10]],
  aubergine: ['very_tender', [2, 3], [], [5, 6], [7, 8, 9, 10]],
  courgette: ['very_tender', [3, 4], [5, 6, 7], [5, 6], [6, 7, 8, 9, 10]],
  pumpkin: ['very_tender', [4], [5], [5, 6], [9, 10]],
  cucumber: ['very_tender', [4], [5, 6], [5, 6], [7, 8, 9]],
  melon: ['very_tender', [4], [5], [5, 6], [8, 9]],
  watermelon: ['very_tender', [4], [5], [5], [8, 9]],
  basil: ['very_tender', [3, 4], [5, 6], [5, 6], [6, 7, 8, 9]],
  sweet_corn: ['tender', [], [4, 5, 6], [], [7, 8, 9]],
  potato: ['half_hardy', [], [3, 4], [], [6, 7, 8]],
  green_bean: ['tender', [], [5, 6, 7], [], [7, 8, 9, 10]],
  shelling_bean: ['tender', [], [5, 6], [], [8, 9]],
  broad_bean: ['hardy', [], [2, 10, 11], [], [4, 5, 6]],
  pea: ['hardy', [], [2, 3, 10, 11], [], [5, 6]],
  chickpea: ['half_hardy', [], [3, 4], [], [7, 8]],
  lentil: ['hardy', [], [2, 3], [], [6, 7]],
  onion: ['hardy', [1, 2], [3], [3, 4], [7, 8]],
  montoro_onion: ['hardy', [], [9, 10], [1, 2], [6, 7]],
  garlic: ['hardy', [], [1, 2, 12], [], [5, 6]],
  leek: ['hardy', [2, 3], [4], [5, 6, 7], [1, 2, 10, 11, 12]],
  cabbage: ['hardy', [2], [6, 7], [3, 4, 7, 8], [6, 10, 11, 12]],
  savoy_cabbage: ['hardy', [], [5, 6], [7, 8], [1, 2, 11, 12]],
  cauliflower: ['half_hardy', [], [6, 7], [7, 8], [1, 2, 10, 11, 12]],
  broccoli: ['hardy', [], [6, 7], [7, 8, 9], [1, 2, 10, 11, 12]],
  paternopoli_broccoli: ['hardy', [], [8, 9], [10, 11], [3, 4, 5]],
  broccoli_rabe: ['half_hardy', [], [8, 9, 10], [], [1, 2, 3, 10, 11, 12]],
  kale: ['hardy', [], [6, 7], [7, 8, 9], [1, 2, 3, 11, 12]],
  turnip: ['hardy', [], [3, 8, 9], [], [5, 10, 11, 12]],
  radish: ['half_hardy', [], [3, 4, 5, 9, 10], [], [4, 5, 6, 10, 11]],
  rocket: ['half_hardy', [], [3, 4, 5, 8, 9, 10], [], [4, 5, 6, 9, 10, 11]],
  lettuce: ['half_hardy', [1, 2], [3, 4, 5, 8, 9], [3, 4, 5, 8, 9, 10], [4, 5, 6, 7, 9, 10, 11]],
  endive: ['half_hardy', [], [7, 8], [8, 9], [1, 10, 11, 12]],
  chicory: ['hardy', [], [4, 7, 8], [8, 9], [1, 2, 6, 10, 11, 12]],
  spinach: ['hardy', [], [2, 3, 9, 10], [], [1, 4, 5, 11, 12]],
  chard: ['half_hardy', [2], [3, 4, 5, 8, 9], [4, 5, 9], [5, 6, 7, 10, 11, 12]],
  beetroot: ['half_hardy', [], [3, 4, 5, 6, 7], [], [6, 7, 8, 9, 10, 11]],
  carrot: ['half_hardy', [], [3, 4, 5, 6, 7], [], [6, 7, 8, 9, 10, 11]],
  fennel: ['half_hardy', [], [6, 7], [7, 8], [10, 11, 12]],
  celery: ['half_hardy', [2, 3], [], [4, 5, 6], [7, 8, 9, 10]],
  parsley: ['hardy', [2], [3, 4, 5, 8, 9], [4, 5], [5, 6, 7, 8, 9, 10, 11]],
  artichoke: ['half_hardy', [], [], [3, 4, 9, 10], [5]],
  cardoon: ['half_hardy', [3], [4, 5], [5, 6], [1, 11, 12]],
  asparagus: ['hardy', [2, 3], [], [2, 3, 11], [4, 5]],
};

/** Traditional varieties of the district and of Campania. */
const LANDRACES: Partial<Record<GardenCropId, string>> = {
  tomato: 'Pomodorino dell’Ufita',
  sweet_pepper: 'Papaccella',
  courgette: 'Zucchino San Pasquale',
  pumpkin: 'Zucca lunga di Napoli',
  shelling_bean: 'Fagiolo quarantino di Volturara Irpina, Fagiolo della Regina di San Lupo',
  pea: 'Pisello centogiorni',
  montoro_onion: 'Cipolla ramata di Montoro',
  garlic: 'Aglio dell’Ufita',
  paternopoli_broccoli: 'Broccolo aprilatico di Paternopoli',
  broccoli_rabe: 'Friariello di Napoli',
  kale: 'Torzella',
  turnip: 'Rapa catozza',
  celery: 'Sedano di Gesualdo',
  artichoke: 'Carciofo di Pietrelcina, Carciofo di Montoro',
  cardoon: 'Cardone',
};

export const VEGETABLES: readonly Vegetable[] = GARDEN_CROP_IDS.map(cropId => {
  const [frostClass, seedbedMonths, openGroundMonths, transplantMonths, harvestMonths] =
    CALENDAR[cropId];
  const landrace = LANDRACES[cropId] ?? null;
  return {
    cropId,
    frostClass,
    landrace,
    seedbedMonths,
    openGroundMonths,
    transplantMonths,
    harvestMonths,
  };
});
