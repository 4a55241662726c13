import type { OliveCultivar, OliveRiskCode } from '@rugiada/contract';

export interface Susceptibility {
  /** Multiplies the score. */
  factor: number;
  rating: 'higher' | 'lower' | 'presumedHigher' | 'undocumented';
}

/**
 * Ratings come from growers' descriptions, not from trials, and the factors are assumed.
 * Ortolana's rating for the fly is inferred from its large fruit.
 */
export const SUSCEPTIBILITIES: Record<OliveCultivar, Record<OliveRiskCode, Susceptibility>> = {
  ortice: {
    olive_fly: { factor: 1.1, rating: 'higher' },
    peacock_spot: { factor: 1.1, rating: 'higher' },
    olive_knot: { factor: 1.1, rating: 'higher' },
  },
  racioppella: {
    olive_fly: { factor: 0.85, rating: 'lower' },
    peacock_spot: { factor: 0.9, rating: 'lower' },
    olive_knot: { factor: 0.9, rating: 'lower' },
  },
  ortolana: {
    olive_fly: { factor: 1.1, rating: 'presumedHigher' },
    peacock_spot: { factor: 1, rating: 'undocumented' },
    olive_knot: { factor: 1, rating: 'undocumented' },
  },
  ravece: {
    olive_fly: { factor: 1.2, rating: 'higher' },
    peacock_spot: { factor: 0.9, rating: 'lower' },
    olive_knot: { factor: 0.9, rating: 'lower' },
  },
};

export const FROST_SENSITIVE_CULTIVARS: readonly OliveCultivar[] = ['ravece'];
