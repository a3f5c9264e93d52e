import { readClipboard } from '@/clipboard';
import {
  hideToast,
  showFailure,
  showToast,
} from '@/components/toast/toastStore';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { isTooLong, useConverter } from '../converter';
import type { Conversion } from '../domain/convertDraft';
import { replaceText } from '../domain/editText';
import { weighPaste } from '../domain/weighPaste';
import { describeLimit } from '../listWords';

/** The core job in one tap. iOS asks before the clipboard is read, so nothing else reads it. */
export function usePaste() {
  const { store, current, change, copy } = useConverter();

  async function show(pasted: Conversion, isSure: boolean) {
    const { draft, isList, text } = current();
    if (isList && text === pasted.text) return;
    store.setState(pasted);
    const replacesList = draft.choices && draft.typed !== pasted.draft.typed;
    const action = { label: t.common.undo, onPress: () => change(() => draft) };
    const undo = replacesList ? { detail: t.convert.listReplaced, action } : {};

    if (isSure && !isTooLong(current())) await copy(undo);
    else if (pasted.single) showFailure(t.convert.checkFirst, undo);
    else if (undo.detail) showToast({ message: undo.detail, action });
    else hideToast();
  }

  return useSingleFlight(async () => {
    // iOS gives the same empty text for a refusal as for an empty clipboard.
    const text = await readClipboard().catch(() => '');
    const pasted = replaceText(current(), text);
    const limit = describeLimit(pasted.list);
    if (limit) return showFailure(limit);
    const { nobody, isSure } = weighPaste(pasted);
    if (!nobody) return show(pasted, isSure);

    // A rare name can pass for words.
    const action = {
      label: t.clipboard.pasteAnyway,
      onPress: () => show(replaceText(current(), text), false),
    };
    const way = nobody === 'sentence' ? { action } : {};
    showFailure(t.clipboard.nobody[nobody], way);
  });
}
