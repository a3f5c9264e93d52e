import { CommonActions } from '@react-navigation/native';
import { BatchProgress, BatchSummary, PreviewEditor, useBatch } from '@/batch';
import { CategoryStrip, templateOf, type Target } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { StackScreenProps } from './routes';

export function BatchPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'BatchPreview'>) {
  const { batch, target } = route.params;
  const { preview, run, heading } = useBatch(batch, target);

  function changeTarget(next: Target) {
    preview.retarget(templateOf(next));
    // Select follows, so that going back does not bring the old target back.
    for (const { name, key } of navigation.getState().routes)
      if (name === 'BatchSelect' || name === 'BatchPreview')
        navigation.dispatch({
          ...CommonActions.setParams({ target: next }),
          source: key,
        });
  }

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
      <CategoryStrip
        target={target}
        onChange={run.phase === 'editing' ? changeTarget : undefined}
      />
      {run.phase === 'editing' && (
        <PreviewEditor
          batch={batch}
          preview={preview}
          onApply={(rows) => {
            dropSelectScreen();
            void run.apply(rows);
          }}
        />
      )}
      {run.phase === 'applying' && <BatchProgress run={run} />}
      {run.phase === 'finished' && (
        <BatchSummary
          run={run}
          namesakes={preview.namesakes}
          onDone={() => navigation.popTo('Tabs')}
        />
      )}
    </ScreenFrame>
  );
}
