import type { italianMessages } from './it';

/** Italian defines the keys. Every other language has this type, so it cannot lack one. */
export type Messages = typeof italianMessages;

/** The dotted path of every string in `Tree`, such as `copper.reasons.rainAfter`. */
type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPath<Messages>;
export type FactorId = keyof Messages['factors'];
export type RiskReason = keyof Messages['reasons'];
export type HazardVariant = keyof Messages['hazards'];
