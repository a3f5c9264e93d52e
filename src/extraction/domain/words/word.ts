export type WordKind =
  /** Nothing speaks against its being part of a name. */
  | 'name'
  /** As likely part of a name as not. It holds the name back, and is never dropped. */
  | 'unclear'
  /** Dropped only beside a name that is certainly complete: ACME, which might be a surname. */
  | 'unlikely'
  /** A job title or an honorific. */
  | 'title'
  /** Makes a name someone else's: 엄마. */
  | 'relative'
  /** A title before a name and a relative after one: 친구, uncle. */
  | 'companion'
  /** Makes the name before it a business: 치과, pizza. */
  | 'business'
  /** Any other word that is no name: a group, a place, a number. */
  | 'label';

export interface Token {
  text: string;
  kind: WordKind;
}

export interface Word extends Token {
  start: number;
  end: number;
  script: Script;
}

/** The scale on which every script rates a name. */
export const SCORE = { possible: 2, givenName: 3, wholeName: 4, certain: 5 };

export interface Rating {
  score: number;
  /** It has both a family and a given name. */
  isFull: boolean;
}

/** What the rules know about one writing system. */
export interface Script {
  /** Splits a stretch of this script into words, in order. */
  read(stretch: string): Token[];
  /** Whether `next` belongs to the same name as what stands before `gap`. */
  continues(name: string, gap: string, next: string): boolean;
  rate(name: string): Rating;
  isSurname(word: string): boolean;
}

const wordsOf = (list = '') => list.match(/\S+/g) ?? [];

export const wordSet = (list: string): ReadonlySet<string> =>
  new Set(wordsOf(list));

const LISTED_KINDS = [
  'label',
  'business',
  'title',
  'relative',
  'companion',
] as const;

export const vocabularyOf = (
  lists: Partial<Record<(typeof LISTED_KINDS)[number], string>>,
): ReadonlyMap<string, WordKind> =>
  new Map(
    LISTED_KINDS.flatMap((kind) =>
      wordsOf(lists[kind]).map((word) => [word, kind] as const),
    ),
  );

export const isTitle = (word?: Token) =>
  word?.kind === 'title' || word?.kind === 'companion';

/** Whether the word stands for a person, as 엄마 and Coach do. */
export const isPersonWord = (word?: Token) =>
  isTitle(word) || word?.kind === 'relative';
