import type { Decision } from '@/extraction/domain/reading/decision';
import { cleanText } from '@/lib/domain/cleanText';
import type { Conversion, ConvertedPerson } from './convertDraft';
import { withDecision, withoutLateAnswer, type Draft } from './draft';

const DECISION_ON_TAP = {
  offer: 'offer',
  riskyOffer: 'riskyOffer',
  doubtful: 'whole',
  extracted: 'original',
  labelKept: null,
} satisfies Record<string, Decision | null>;

export type NoteKind =
  keyof typeof DECISION_ON_TAP | 'setAside' | 'clutter' | 'clutterKept';

/** Something that the app did or could do to one name, which a tap turns around. */
export interface DraftNote {
  kind: NoteKind;
  subject: string;
}

// All that sets 김민ㅈ or Min- apart from a plain name, a key before it is one.
const HALF_TYPED = /^[ㄱ-ㆎ\u119e\u11a2 ,.'’-]*$/;

function nameNotes({
  reading,
  decision,
  name,
  concern,
}: ConvertedPerson): DraftNote[] {
  const { original, whole, offer, riskyOffer } = reading;
  if (concern === 'doubtfulCut' && !offer)
    return [{ kind: 'doubtful', subject: whole }];
  if (decision === 'original' && reading.name !== original)
    return [{ kind: 'labelKept', subject: original }];

  const notes: DraftNote[] = [];
  if (
    offer &&
    offer.name !== name &&
    !HALF_TYPED.test(whole.replace(offer.name, ''))
  )
    notes.push({ kind: 'offer', subject: offer.name });
  if (name !== original) notes.push({ kind: 'extracted', subject: original });
  if (riskyOffer && riskyOffer.name !== name)
    notes.push({ kind: 'riskyOffer', subject: riskyOffer.name });
  return notes;
}

/** The most pressing first. */
export function draftNotes(
  { single, clutter }: Conversion,
  draft: Draft,
): DraftNote[] {
  if (!single) return [];
  const notes = nameNotes(single);
  if (clutter.length > 0)
    notes.push({
      kind: draft.keepsClutter ? 'clutterKept' : 'clutter',
      subject: clutter.join(' '),
    });
  const setAside = draft.typed === null ? cleanText(draft.setAside) : '';
  if (setAside && setAside !== single.name)
    notes.push({ kind: 'setAside', subject: setAside });
  return notes;
}

export function withNoteTapped(
  draft: Draft,
  { single }: Conversion,
  kind: NoteKind,
): Draft {
  const settled = withoutLateAnswer(draft);
  if (kind === 'setAside')
    return { ...settled, typed: draft.setAside, setAside: '' };
  if (kind === 'clutter' || kind === 'clutterKept')
    return { ...settled, keepsClutter: kind === 'clutter' };
  return withDecision(
    settled,
    single ? [single.reading.original] : [],
    DECISION_ON_TAP[kind],
  );
}
