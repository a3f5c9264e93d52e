import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { t } from '@/strings';
import {
  draftNotes,
  withNoteTapped,
  type NoteKind,
} from '../domain/draftNotes';
import { useConverter } from '../hooks/useConverter';
import { NoteRow } from './NoteRow';

const WORDS: Record<
  NoteKind,
  (subject: string) => [text: string, action: string]
> = {
  offer: (name) => [t.extraction.risks.notPlain, t.extraction.use(name)],
  riskyOffer: (name) => [t.convert.maybeLabelled, t.extraction.use(name)],
  doubtful: (whole) => [
    t.convert.extractedFrom(whole),
    t.extraction.use(whole),
  ],
  extracted: (original) => [
    t.convert.extractedFrom(original),
    t.convert.keepLabel,
  ],
  labelKept: () => [t.convert.labelKept, t.convert.removeLabel],
  clutter: (clutter) => [t.convert.leftOut(clutter), t.convert.keepClutter],
  clutterKept: () => [t.convert.clutterKept, t.convert.removeClutter],
  setAside: (typed) => [t.convert.youTyped(typed), t.convert.useTyped],
};

export function NameNote({ index }: { index: number }) {
  const { drafts, convert } = useConverter();
  const note = useStore(
    drafts,
    useShallow((draft) => draftNotes(convert(draft), draft)[index]),
  );
  if (!note) return null;

  const [text, action] = WORDS[note.kind](note.subject);
  return (
    <NoteRow
      text={text}
      action={action}
      onPress={() =>
        drafts.setState((draft) =>
          withNoteTapped(draft, convert(draft), note.kind),
        )
      }
    />
  );
}
