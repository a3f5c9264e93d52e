import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import {
  nameToShow,
  reportFailure,
  runRenames,
  useUndoRenames,
} from '@/contacts';
import { useAddHistory } from '@/history';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { isEditedByHand, withoutLateAnswer } from '../domain/draft';
import { useConverter } from './useConverter';

const confirmRename = (originalName: string, newName: string) =>
  askUser({
    title: t.convert.confirmTitle,
    body: t.convert.confirmBody(nameToShow(originalName), newName),
    confirmLabel: t.convert.rename,
  });

export function useSaveToContact() {
  const { drafts, category, convert } = useConverter();
  const addHistory = useAddHistory();
  const { undo } = useUndoRenames();

  return useSingleFlight(async () => {
    drafts.setState(withoutLateAnswer);
    const draft = drafts.getState();
    const { name, result } = convert(draft);
    if (!draft.pick) return;
    const { id: contactId, displayName: originalName } = draft.pick.contact;

    if (result === originalName)
      return showToast({ message: t.convert.alreadyNamed });
    if (isEditedByHand(draft) && !(await confirmRename(originalName, result)))
      return;

    const groupId = newId();
    const outcomes = await runRenames({
      groupId,
      requests: [{ contactId, originalName, newName: result }],
    });
    const outcome = outcomes.get(contactId) ?? 'unconfirmed';
    if (outcome !== 'saved') return reportFailure(outcome);

    drafts.setState((now) =>
      now.pick?.contact.id === contactId ? { pick: null } : now,
    );
    showToast({
      message: t.convert.saved,
      action: { label: t.common.undo, onPress: () => undo(groupId) },
    });
    lightTap();
    addHistory({
      category,
      action: 'save',
      names: [{ inputName: name, result, contactId }],
    });
  });
}
