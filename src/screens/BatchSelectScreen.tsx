import { ContactSelector } from '@/batch';
import { CategoryStrip } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function BatchSelectScreen({
  navigation,
  route,
}: StackScreenProps<'BatchSelect'>) {
  const { category } = route.params;
  return (
    <ScreenFrame
      title={t.batch.selectTitle}
      subtitle={t.batch.selectStep}
      onBack={navigation.goBack}
    >
      <CategoryStrip category={category} />
      <ContactSelector
        onPreview={(contactIds) =>
          navigation.navigate('BatchPreview', { category, contactIds })
        }
      />
    </ScreenFrame>
  );
}
