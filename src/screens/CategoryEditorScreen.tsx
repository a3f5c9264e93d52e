import { useCallback } from 'react';
import { CategoryForm } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function CategoryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CategoryEditor'>) {
  const existing = route.params?.category;
  const showCategories = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Categories' }),
    [navigation],
  );

  return (
    <ScreenFrame
      title={existing ? t.editor.editTitle : t.categories.add}
      subtitle={t.editor.subtitle}
      onBack={navigation.goBack}
    >
      <CategoryForm existing={existing} onSaved={showCategories} />
    </ScreenFrame>
  );
}
