import { View } from 'react-native';
import { Button } from '@/components/Button';
import { StickyFooter } from '@/components/StickyFooter';
import { t } from '@/strings';
import type { BatchRun } from '../../hooks/useBatchRun';
import { ProgressCard } from './ProgressCard';

export function BatchProgress({ run }: { run: BatchRun }) {
  return (
    <>
      <View className="flex-1 px-4 pt-3">
        <ProgressCard progress={run.progress} />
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
