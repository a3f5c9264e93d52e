import { EntryCard } from '@/components/EntryCard';
import { t } from '@/strings';
import { MAX_BATCH_SIZE } from '../hooks/useSelection';

interface Props {
  categoryName: string;
  onPress: () => void;
}

export function BatchEntryCard({ categoryName, onPress }: Props) {
  return (
    <EntryCard
      testID="batch-convert"
      icon="people-outline"
      title={t.convert.batch}
      hint={t.convert.batchHint(MAX_BATCH_SIZE, categoryName)}
      onPress={onPress}
    />
  );
}
