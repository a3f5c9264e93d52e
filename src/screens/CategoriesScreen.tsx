import {
  CategoryList,
  moveCategory,
  removeCategory,
  useCategories,
  useChangeCategories,
} from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useDetachCategory } from '@/history';
import { SettingsButton, useKeepSelectedCategory } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function CategoriesScreen({ navigation }: TabScreenProps) {
  const categories = useCategories();
  const keepSelected = useKeepSelectedCategory();
  const changeCategories = useChangeCategories();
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
        onMove={(id, to) => {
          keepSelected(categories);
          changeCategories((saved) => moveCategory(saved, id, to));
        }}
        onDelete={(id) => {
          changeCategories((saved) => removeCategory(saved, id));
          detachFromHistory(id);
        }}
      />
    </ScreenFrame>
  );
}
