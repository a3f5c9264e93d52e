import { CategoryList, useCategories, useDeleteCategory } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useDetachCategory } from '@/history';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function CategoriesScreen({ navigation }: TabScreenProps) {
  const categories = useCategories();
  const deleteCategory = useDeleteCategory();
  const detachFromHistory = useDetachCategory();

  return (
    <ScreenFrame
      title={t.categories.title}
      subtitle={t.categories.subtitle(categories.length)}
      actions={
        <SettingsButton onPress={() => navigation.navigate('Settings')} />
      }
    >
      <CategoryList
        onCreate={() => navigation.navigate('CategoryEditor')}
        onOpen={(category) =>
          navigation.navigate('CategoryEditor', { category })
        }
        onDelete={(id) => {
          deleteCategory(id);
          detachFromHistory(id);
        }}
      />
    </ScreenFrame>
  );
}
