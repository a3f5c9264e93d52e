import { CommonActions } from '@react-navigation/native';
import { BatchProgress, BatchSummary, PreviewEditor, useBatch } from '@/batch';
import { CategoryStrip, templateOf, type Target } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { readUnlabeledNames } from '@/contacts';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function BatchPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'BatchPreview'>) {
  const { batch, target, unlabeled } = route.params;
  const run = useBatch(batch, target, unlabeled);
  const { preview, phase } = run;
  const list = 'people' in batch ? batch : null;

  async function changeTarget(next: Target) {
    preview.retarget(templateOf(next), next ? [] : await readUnlabeledNames());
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

  const finish = (isEveryoneIn: boolean) =>
    navigation.popTo(
      'Tabs',
      list && isEveryoneIn
        ? { screen: 'Convert', params: { savedList: run.groupId } }
        : undefined,
    );

  return (
    <ScreenFrame {...t.batch.headings[phase]} onBack={navigation.goBack}>
      <CategoryStrip
        target={target}
        onChange={phase === 'editing' ? changeTarget : undefined}
      />
      {phase === 'editing' && (
        <PreviewEditor
          // A new target arranges the rows again, so the list starts from its top.
          key={target?.id}
          preview={preview}
          target={target}
          isLimited={list?.access === 'limited'}
          onApply={() => {
            dropSelectScreen();
            void run.apply(preview.includedRows());
          }}
        />
      )}
      {phase === 'applying' && <BatchProgress run={run} />}
      {(phase === 'finished' || phase === 'stopped') && (
        <BatchSummary run={run} unselected={list?.unselected} onDone={finish} />
      )}
    </ScreenFrame>
  );
}
