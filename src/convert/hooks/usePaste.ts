import { readClipboard } from '@/clipboard';
import {
  hideToast,
  showFailure,
  showToast,
} from '@/components/toast/toastStore';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { isTooLong, useConverter } from '../converter';
import { replaceText } from '../domain/editText';
import { describeLimit } from '../listWords';

/** The core job in one tap. iOS asks before the clipboard is read, so nothing else reads it. */
export function usePaste() {
  const { store, current, change, copy } = useConverter();

  return useSingleFlight(async () => {
    // iOS gives the same empty text for a refusal as for an empty clipboard.
    const text = await readClipboard().catch(() => '');
    const before = current();
    // Nothing of the old text counts, so that the new one is never taken for more of it.
    const blank = { text: '', draft: { ...before.draft, decision: null } };
    const pasted = replaceText(blank, text, before.settings);
    const { nobody, people } = pasted.list;
    const refusal =
      describeLimit(pasted.list) ?? (nobody && t.clipboard.nobody[nobody]);
    if (refusal) return showFailure(refusal);
    if (before.isList && text === before.text) return;

    store.setState(pasted);
    const replacesList =
      before.draft.choices && pasted.draft.typed !== before.draft.typed;
    const action = replacesList
      ? { label: t.common.undo, onPress: () => change(() => before.draft) }
      : undefined;
    const detail = action && t.convert.listReplaced;

    if (!pasted.single)
      return detail ? showToast({ message: detail, action }) : hideToast();
    if (pasted.single.concern || people[0]?.guess || isTooLong(current()))
      return showToast({
        message: t.convert.checkFirst,
        failed: true,
        detail,
        action,
      });
    await copy({ detail, action });
  });
}
