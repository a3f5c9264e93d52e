import { Keyboard } from 'react-native';
import { formatName } from '@/categories/domain/formatName';
import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import {
  isNameTaken,
  nameToShow,
  reportFailure,
  useUndoRenames,
  type ContactSummary,
} from '@/contacts';
import { contactRisks } from '@/extraction/domain/contactRisks';
import { saveNames } from '@/history';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { useConverter } from '../converter';
import type { SingleName } from '../domain/convertDraft';
import { withoutLateAnswer, withPickSaved } from '../domain/draft';
import { refreshPick } from './usePickContact';

/** Asks after an edit, and wherever a batch row would start off. Null if the user backs out. */
async function agreeOnName(
  contact: ContactSummary,
  { name, concern, reading, isPicked }: SingleName,
  template: string,
): Promise<string | null> {
  const result = formatName(template, name);
  if (result === contact.displayName) return name;
  const offers = concern ? reading.offers.map((offer) => offer.name) : [];
  const results = [name, ...offers].map((each) => formatName(template, each));

  const risks = [...(concern ? [concern] : []), ...contactRisks(contact)];
  const newNames = results.filter((each) => each !== contact.displayName);
  if ((await Promise.all(newNames.map(isNameTaken))).includes(true))
    risks.push('clash');
  if (isPicked && risks.length === 0) return name;

  let chosen: string | null = null;
  const isConfirmed = await askUser({
    title: t.convert.confirmTitle,
    body: [
      t.convert.confirmBody(nameToShow(contact.displayName), result),
      ...risks.map((risk) => t.extraction.risks[risk]),
    ].join('\n'),
    confirmLabel:
      offers.length > 0 ? t.extraction.use(result) : t.convert.rename,
    alternatives: offers.map((offer) => ({
      label: t.extraction.use(formatName(template, offer)),
      onPress: () => (chosen = offer),
    })),
  });
  return isConfirmed ? name : chosen;
}

export function useSaveToContact() {
  const converter = useConverter();
  const { current, change } = converter;
  const { undo } = useUndoRenames();

  return useSingleFlight(async () => {
    change(withoutLateAnswer);
    const { single, category, draft: seen } = current();
    await refreshPick(converter);
    const contact = current().draft.pick?.contact;
    if (!contact || !single) return;
    const { id: contactId, displayName: originalName } = contact;
    if (originalName !== seen.pick?.contact.displayName)
      return reportFailure('changed');

    const inputName = await agreeOnName(contact, single, category.template);
    if (!inputName) return;
    const newName = formatName(category.template, inputName);
    if (newName === originalName)
      return showToast({ message: t.convert.alreadyNamed });

    const groupId = newId();
    const outcomes = await saveNames({
      groupId,
      category,
      action: 'save',
      requests: [{ contactId, originalName, newName, inputName }],
    });
    const outcome = outcomes.get(contactId) ?? 'unconfirmed';
    if (outcome !== 'saved') return reportFailure(outcome);

    change((draft) => withPickSaved(draft, inputName));
    Keyboard.dismiss();
    showToast({
      key: groupId,
      message: t.convert.saved,
      detail: inputName,
      action: { label: t.common.undo, onPress: () => undo(groupId) },
    });
    lightTap();
  });
}
