import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { StickyFooter } from '@/components/StickyFooter';
import { t } from '@/strings';
import type { BatchRun } from '../../hooks/useBatch';
import { TallyCard } from './TallyCard';

export function BatchProgress({ run }: { run: BatchRun }) {
  const { done, total } = useStore(run.progress);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t.batch.headings.applying.title}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="flex-1 px-4 pt-3"
      >
        <TallyCard good={done} remaining={total - done}>
          {t.batch.progress(Math.min(done + 1, total), total)}
        </TallyCard>
      </View>
      <StickyFooter>
        <Button
          look="outlined"
          className="flex-1"
          label={t.batch.stop}
          onPress={run.stop}
        />
      </StickyFooter>
    </>
  );
}
