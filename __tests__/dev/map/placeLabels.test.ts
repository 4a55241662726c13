import { placeLabels } from '../../../scripts/map/placeLabels';

function createCandidate(overrides = {}) {
  return { name: 'Taurasi', kind: 'municipality', lat: 41, lon: 15, ...overrides };
}

it('places an isolated name below its position from the first zoom of its kind', () => {
  expect(placeLabels([createCandidate()])).toEqual([['Taurasi', 'municipality', 41, 15, 9, 0, 1]]);
});

it('breaks a long name at the space nearest to its middle', () => {
  const [[text]] = placeLabels([createCandidate({ name: 'San Giorgio del Sannio' })]);

  expect(text).toBe('San Giorgio\ndel Sannio');
});

it('delays a name 1 km north of an earlier one until it fits above its position', () => {
  const labels = placeLabels([createCandidate(), createCandidate({ name: 'Lapio', lat: 41.01 })]);

  expect(labels[1]).toEqual(['Lapio', 'municipality', 41.01, 15, 11, 0, -1]);
});

it('omits a name that overlaps an earlier one at every zoom', () => {
  expect(placeLabels([createCandidate(), createCandidate({ name: 'Lapio' })])).toHaveLength(1);
});

it('omits a name that the edge of the map would cut', () => {
  expect(placeLabels([createCandidate({ lon: 14.25 })])).toEqual([]);
});
