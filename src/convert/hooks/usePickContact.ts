import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { hideToast } from '@/components/toast/toastStore';
import { onContactsWritten, pickContact, refreshContact } from '@/contacts';
import { useNameAssistant } from '@/extraction';
import { isWorthAsking } from '@/extraction/domain/aiRules';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { useConverter, type Converter } from '../converter';
import { withPick, withPickChanged } from '../domain/draft';

/** Reads the picked contact again. If it has changed, a model's answer was about its old name. */
export async function refreshPick({ current, change }: Converter) {
  const was = current().draft.pick?.contact;
  const contact = was && (await refreshContact(was));
  if (!contact || current().draft.pick?.contact !== was) return;
  if (contact.id !== was.id || contact.displayName !== was.displayName)
    change((draft) =>
      withPickChanged(draft, { contact, found: null, ai: 'idle' }),
    );
}

export function usePickContact() {
  const converter = useConverter();
  const { current, change } = converter;
  const startAssistant = useNameAssistant();
  const lastQuestion = useRef<AbortController>(null);

  useEffect(() => onContactsWritten(() => refreshPick(converter)), [converter]);
  useEffect(
    () => focusManager.subscribe(() => refreshPick(converter)),
    [converter],
  );

  // On iOS, opening the picker while it is open rejects.
  return useSingleFlight(async () => {
    const contact = await pickContact();
    if (!contact) return;
    // Its Undo would seem to be about this contact.
    hideToast();
    lastQuestion.current?.abort();
    change((draft) => withPick(draft, contact));

    const assistant = startAssistant();
    const { single } = current();
    if (!assistant || !single?.isPicked || !isWorthAsking(single.reading))
      return;

    change((draft) => withPickChanged(draft, { ai: 'asking' }));
    lastQuestion.current = new AbortController();
    void assistant(contact.displayName, lastQuestion.current.signal).then(
      (answer) => {
        const { pick } = current().draft;
        if (pick?.contact === contact && pick.ai === 'asking')
          change((draft) => withPickChanged(draft, answer));
      },
    );
  });
}
