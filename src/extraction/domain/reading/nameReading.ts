import type { ExtractionMethod } from '../extractName';

export interface FoundName {
  name: string;
  method: ExtractionMethod;
}

/** Why a name needs a look. */
export type Concern = 'doubtfulCut' | 'notPlain';

export interface JudgedName extends FoundName {
  /** Null when the name is sure, or the user has decided. */
  concern: Concern | null;
}

/** What the app makes of the person's name inside a text, before the user has a say. */
export interface NameReading extends JudgedName {
  original: string;
  /** The name with no doubtful cut made. */
  whole: string;
  /** Safe to take for many names at once. */
  offer: FoundName | null;
  /** A doubtful cut, or a model's dissent. It is only ever taken by itself. */
  riskyOffer: FoundName | null;
}
