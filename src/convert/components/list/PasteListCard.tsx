import { pasteText } from '@/clipboard';
import { EntryCard } from '@/components/EntryCard';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { MAX_LIST_PEOPLE } from '../../domain/list/readList';
import { useConverter } from '../../hooks/useConverter';

export function PasteListCard({ onPasted }: { onPasted: () => void }) {
  const { type } = useConverter();
  const paste = useSingleFlight(async () => {
    const text = await pasteText();
    if (text === null) return;
    type(text);
    onPasted();
  });

  return (
    <EntryCard
      testID="paste-list"
      icon="clipboard-outline"
      title={t.convert.pasteList}
      hint={t.convert.pasteListHint(MAX_LIST_PEOPLE)}
      onPress={paste}
    />
  );
}
