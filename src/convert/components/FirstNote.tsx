import { Remark } from '@/components/Remark';
import { t } from '@/strings';
import { draftNotes } from '../domain/draftNotes';
import { useConversion } from '../hooks/useConverter';
import { NameNote } from './NameNote';

/** The one line between the field and the result. Further notes go under Copy, which never moves. */
export function FirstNote() {
  const hint = useConversion((conversion, draft) => {
    if (conversion.people.length > 1) return t.convert.listHint;
    if (draftNotes(conversion, draft).length > 0) return null;
    return draft.pick ? t.convert.pickedHint : t.convert.pickHint;
  });
  return hint ? (
    <Remark className="min-h-11 px-1" text={hint} />
  ) : (
    <NameNote index={0} />
  );
}
