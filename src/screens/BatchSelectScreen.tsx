import { ContactSelector } from '@/batch';
import { CategoryStrip } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { readUnlabeledNames } from '@/contacts';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function BatchSelectScreen({
  navigation,
  route,
}: StackScreenProps<'BatchSelect'>) {
  const { target } = route.params;
  return (
    <ScreenFrame
      title={t.batch.selectTitle}
      subtitle={t.batch.selectStep}
      onBack={navigation.goBack}
    >
      <CategoryStrip
        target={target}
        onChange={(next) => navigation.setParams({ target: next })}
      />
      <ContactSelector
        target={target}
        onPreview={async (batch) => {
          const unlabeled = target ? [] : await readUnlabeledNames();
          navigation.navigate('BatchPreview', { target, batch, unlabeled });
        }}
      />
    </ScreenFrame>
  );
}
