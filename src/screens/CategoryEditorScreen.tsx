import { useCallback } from 'react';
import { CategoryForm, type Category } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useChangeSettings } from '@/settings';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function CategoryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CategoryEditor'>) {
  const { category: existing, example } = route.params ?? {};
  const changeSettings = useChangeSettings();
  const showSaved = useCallback(
    ({ id }: Category) => {
      if (!existing) changeSettings({ lastCategoryId: id });
      navigation.popTo('Tabs', { screen: 'Categories' });
    },
    [existing, changeSettings, navigation],
  );

  return (
    <ScreenFrame
      title={existing ? t.editor.editTitle : t.categories.add}
      subtitle={t.editor.subtitle}
      onBack={navigation.goBack}
    >
      <CategoryForm
        existing={existing}
        shapeIndex={example}
        onSaved={showSaved}
      />
    </ScreenFrame>
  );
}
