import { filterMunicipalities } from '@/utils/municipalities';

describe('filterMunicipalities', () => {
  it.each([
    ['letter case', 'TAURASI', 'Taurasi'],
    ['accents', 'Tàurasi', 'Taurasi'],
    ['an omitted apostrophe', 'santagata', "Sant'Agata de' Goti"],
    ['a typographic apostrophe', 'Sant’Agata', "Sant'Agata de' Goti"],
    ['an abbreviation', 'S. Agata', "Sant'Agata de' Goti"],
  ])('ignores %s', (_, query, expectedName) => {
    expect(filterMunicipalities(query).map(({ name }) => name)).toEqual([expectedName]);
  });

  it('lists names that start with the query first', () => {
    expect(filterMunicipalities('valle')[0].name).toBe('Vallesaccarda');
  });

  it('returns all 196 towns for an empty query', () => {
    expect(filterMunicipalities('')).toHaveLength(196);
  });
});
