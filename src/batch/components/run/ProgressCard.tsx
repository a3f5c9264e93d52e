import { View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '@/strings';
import type { BatchRun } from '../../hooks/useBatchRun';
import { TallyCard } from './TallyCard';

export function ProgressCard({ progress }: Pick<BatchRun, 'progress'>) {
  const { done, total } = useStore(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t.batch.applyingTitle}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
    >
      <TallyCard good={done} remaining={total - done}>
        {t.batch.progress(done, total)}
      </TallyCard>
    </View>
  );
}
