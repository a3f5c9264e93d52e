import { useStore } from 'zustand';
import { t } from '@/strings';
import { MAX_BATCH_SIZE } from '../domain/selection';
import type { Selection } from '../hooks/useSelection';
import { CountFooter } from './CountFooter';

interface Props {
  selection: Selection;
  onPreview: (contactIds: string[]) => void;
}

export function SelectionFooter({ selection, onPreview }: Props) {
  const { selected } = useStore(selection.store);
  return (
    <CountFooter
      testID="preview"
      count={t.batch.selected(selected.size)}
      detail={t.batch.upTo(MAX_BATCH_SIZE)}
      label={t.batch.preview}
      disabled={selected.size === 0}
      onPress={() => onPreview([...selected])}
    />
  );
}
