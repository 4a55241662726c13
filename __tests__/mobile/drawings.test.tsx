import { GARDEN_CROP_IDS, PEST_CODES } from '@rugiada/contract';
import { render } from '@testing-library/react-native';

import { Drawing } from '@/components/artwork/Drawing';
import { fillPath, transformShapes } from '@/components/artwork/shapes';
import { GardenCropIcon } from '@/components/garden/GardenCropIcon';
import { CROP_ICONS } from '@/components/garden/icons';
import { SYMPTOM_ILLUSTRATIONS } from '@/components/symptoms/illustrations';

const ARGUMENT_COUNT_BY_COMMAND = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };

const ALL_SHAPES = [
  ...Object.values(CROP_ICONS).flat(),
  ...PEST_CODES.flatMap(code => Object.values(SYMPTOM_ILLUSTRATIONS[code])).flatMap(drawPanel =>
    drawPanel()
  ),
];

function listIncompleteCommands(pathData) {
  return pathData.match(/[a-y][^a-z]*/gi).filter(command => {
    const argumentCount = command.match(/\d*\.?\d+/g)?.length;
    return argumentCount % ARGUMENT_COUNT_BY_COMMAND[command[0].toLowerCase()] !== 0;
  });
}

afterEach(() => jest.restoreAllMocks());

describe('drawings', () => {
  it('gives each of the 45 garden crops a different icon', () => {
    const renderedIcons = GARDEN_CROP_IDS.map(cropId =>
      JSON.stringify(render(<GardenCropIcon cropId={cropId} size={30} />).toJSON())
    );

    expect(new Set(renderedIcons).size).toBe(45);
  });

  // A browser ignores the rest of such a path, but react-native-svg throws on Android.
  it('has no path command with a missing argument', () => {
    expect(ALL_SHAPES.flatMap(shape => listIncompleteCommands(shape.d))).toEqual([]);
  });

  it('uses only transforms that react-native-svg can parse', () => {
    const errorSpy = jest.spyOn(console, 'error');

    render(<Drawing shapes={ALL_SHAPES} />);

    expect(errorSpy).not.toHaveBeenCalled();
  });
});

describe('transformShapes', () => {
  it('puts the outer transform before the inner one', () => {
    const rotatedShapes = transformShapes('rotate(45)', [fillPath('red', 'M0 0h1v1Z')]);

    const [shape] = transformShapes('translate(2 3)', rotatedShapes);

    expect(shape.transform).toBe('translate(2 3) rotate(45)');
  });
});
