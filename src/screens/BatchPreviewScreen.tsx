import { CommonActions } from '@react-navigation/native';
import { BatchProgress, BatchSummary, PreviewEditor, useBatch } from '@/batch';
import { CategoryStrip } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { StackScreenProps } from './routes';

export function BatchPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'BatchPreview'>) {
  const { category, contactIds } = route.params;
  const { preview, run, heading } = useBatch(category, contactIds);

  // Its names are about to be out of date, so going back leads past it.
  const dropSelectScreen = () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'BatchSelect');
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });

  return (
    <ScreenFrame {...heading} onBack={navigation.goBack}>
      <CategoryStrip category={category} />
      {run.phase === 'editing' && (
        <PreviewEditor
          preview={preview}
          onApply={(rows) => {
            dropSelectScreen();
            void run.apply(rows);
          }}
        />
      )}
      {run.phase === 'applying' && <BatchProgress run={run} />}
      {run.phase === 'finished' && (
        <BatchSummary run={run} onDone={() => navigation.popTo('Tabs')} />
      )}
    </ScreenFrame>
  );
}
