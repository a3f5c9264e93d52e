import { useRef } from 'react';
import { copyText } from '@/clipboard';
import { DOUBLE_TAP_MS } from '@/components/tapShieldStore';
import { useAddHistory } from '@/history';
import { withoutLateAnswer } from '../domain/draft';
import { useConverter } from './useConverter';

export function useCopyResult() {
  const { drafts, category, convert } = useConverter();
  const addHistory = useAddHistory();
  const lastCopy = useRef({ result: '', at: 0 });

  return async () => {
    drafts.setState(withoutLateAnswer);
    const { name, result } = convert(drafts.getState());
    if (!result || !(await copyText(result))) return;

    const previous = lastCopy.current;
    lastCopy.current = { result, at: Date.now() };
    const isDoubleTap =
      previous.result === result &&
      lastCopy.current.at - previous.at < DOUBLE_TAP_MS;
    if (!isDoubleTap)
      addHistory({
        category,
        action: 'copy',
        names: [{ inputName: name, result, contactId: null }],
      });
  };
}
