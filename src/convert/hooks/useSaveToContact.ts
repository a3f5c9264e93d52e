import { Keyboard } from 'react-native';
import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import {
  nameToShow,
  readContacts,
  reportFailure,
  useUndoRenames,
  type ContactSummary,
} from '@/contacts';
import { saveNames } from '@/history';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import type { ConvertedPerson } from '../domain/convertDraft';
import { withoutLateAnswer } from '../domain/draft';
import { saveRisks } from '../domain/saveRisks';
import { useConverter } from './useConverter';
import { refreshPick } from './useCurrentPick';

async function isAgreed(
  contact: ContactSummary,
  person: ConvertedPerson,
  isEdited: boolean,
) {
  // A book that cannot be read cannot be written either, and the write says why.
  const risks = saveRisks(
    contact,
    person,
    await readContacts().catch(() => []),
  );
  if (risks.length === 0 && !isEdited) return true;
  return askUser({
    title: t.convert.confirmTitle,
    body: [
      t.convert.confirmBody(nameToShow(contact.displayName), person.result),
      ...risks.map((risk) => t.extraction.risks[risk]),
    ].join('\n'),
    confirmLabel: t.convert.rename,
  });
}

export function useSaveToContact() {
  const { drafts, category, convert, releasePick } = useConverter();
  const { undo } = useUndoRenames();

  return useSingleFlight(async () => {
    drafts.setState(withoutLateAnswer);
    const draft = drafts.getState();
    const { single: person, isPicked, text } = convert(draft);
    await refreshPick(drafts);
    const contact = drafts.getState().pick?.contact;
    if (!contact || !person) return;

    const { id: contactId, displayName: originalName } = contact;
    if (originalName !== draft.pick?.contact.displayName)
      return reportFailure('changed');
    if (originalName === person.result)
      return showToast({ message: t.convert.alreadyNamed });
    if (!(await isAgreed(contact, person, !isPicked))) return;

    const groupId = newId();
    const outcomes = await saveNames({
      groupId,
      category,
      action: 'save',
      requests: [
        {
          contactId,
          originalName,
          newName: person.result,
          inputName: person.name,
        },
      ],
    });
    const outcome = outcomes.get(contactId) ?? 'unconfirmed';
    if (outcome !== 'saved') return reportFailure(outcome);

    releasePick(text);
    // It would lift Undo on to the Save button.
    Keyboard.dismiss();
    showToast({
      message: t.convert.saved,
      action: { label: t.common.undo, onPress: () => undo(groupId) },
    });
    lightTap();
  });
}
