import { MUNICIPALITIES, type Municipality } from '@rugiada/contract';
import { deburr, partition } from 'es-toolkit';

function normalizeName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Ignores case, accents, spaces and apostrophes. Names that start with `query` come first. */
export function filterMunicipalities(query: string): Municipality[] {
  const queryWords = query.split(/[\s.]+/).map(normalizeName);
  const matches = MUNICIPALITIES.filter(({ name }) =>
    queryWords.every(word => normalizeName(name).includes(word))
  );
  return partition(matches, ({ name }) =>
    normalizeName(name).startsWith(normalizeName(query))
  ).flat();
}
