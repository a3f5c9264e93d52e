import { useRef } from 'react';
import { useTemplates } from '@/categories';
import { pickContact } from '@/contacts';
import { useNameAssistant } from '@/extraction';
import { readContactName } from '@/extraction/domain/readContactName';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { withAnswerFor, withPick } from '../domain/draft';
import { useConverter } from './useConverter';

export function usePickContact() {
  const { drafts } = useConverter();
  const templates = useTemplates();
  const startAssistant = useNameAssistant();
  const lastQuestion = useRef<AbortController>(null);

  // On iOS, opening the picker while it is open rejects.
  return useSingleFlight(async () => {
    const contact = await pickContact();
    if (!contact) return;

    const assistant = startAssistant();
    const pick = {
      contact,
      reading: readContactName(contact, templates.contact, assistant !== null),
    };
    drafts.setState(withPick(pick));

    lastQuestion.current?.abort();
    if (!assistant || !pick.reading.awaitsAi) return;
    lastQuestion.current = new AbortController();
    void assistant(contact.displayName, lastQuestion.current.signal).then(
      (answer) =>
        drafts.setState((draft) => withAnswerFor(draft, pick, answer)),
    );
  });
}
