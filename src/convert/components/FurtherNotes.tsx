import { draftNotes } from '../domain/draftNotes';
import { useConversion } from '../hooks/useConverter';
import { NameNote } from './NameNote';

export function FurtherNotes() {
  const length = useConversion(
    (conversion, draft) => draftNotes(conversion, draft).slice(1).length,
  );
  return Array.from({ length }, (_, index) => (
    <NameNote key={index} index={index + 1} />
  ));
}
