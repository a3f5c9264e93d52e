import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { askUser } from '@/components/dialog/dialogStore';
import { StatePanel } from '@/components/StatePanel';
import { t } from '@/strings';
import type { Category } from '../domain/category';
import { useCategories } from '../hooks/useCategories';
import { useScrollToNewest } from '../hooks/useScrollToNewest';
import { CategoryCard } from './CategoryCard';
import { NewCategoryButton } from './NewCategoryButton';

// The list would otherwise claim every touch, sideways swipes included.
const DRAG_DISTANCE = 12;
const CARDS_ON_SCREEN = 5;

interface Props {
  onCreate: () => void;
  onOpen: (category: Category) => void;
  onMove: (id: string, to: number) => void;
  onDelete: (id: string) => void;
}

export function CategoryList({ onCreate, onOpen, onMove, onDelete }: Props) {
  const categories = useCategories();
  const { key, listProps } = useScrollToNewest(categories.length);

  async function confirmDelete({ id, name }: Category) {
    const confirmed = await askUser({
      title: t.categories.deleteTitle(name),
      body: t.categories.deleteBody,
      confirmLabel: t.common.delete,
      destructive: true,
    });
    if (confirmed) onDelete(id);
  }

  function movesOf(category: Category) {
    const index = categories.indexOf(category);
    return [
      { name: 'moveUp', label: t.categories.moveUp, to: index - 1 },
      { name: 'moveDown', label: t.categories.moveDown, to: index + 1 },
    ]
      .filter(({ to }) => to in categories)
      .map(({ to, ...action }) => ({
        ...action,
        run: () => onMove(category.id, to),
      }));
  }

  if (categories.length === 0) {
    return (
      <StatePanel
        picture="pricetags-outline"
        title={t.categories.empty}
        body={t.categories.emptyBody}
      >
        <NewCategoryButton onPress={onCreate} />
      </StatePanel>
    );
  }

  return (
    <>
      <View className="p-4">
        <NewCategoryButton onPress={onCreate} />
      </View>
      <DraggableFlatList
        key={key}
        testID="category-list"
        {...listProps}
        data={categories}
        keyExtractor={({ id }) => id}
        initialNumToRender={CARDS_ON_SCREEN}
        windowSize={5}
        activationDistance={DRAG_DISTANCE}
        containerStyle={{ flex: 1 }}
        onDragEnd={({ data, from, to }) =>
          data[to] && from !== to && onMove(data[to].id, to)
        }
        renderItem={({ item, drag, isActive }) => (
          <CategoryCard
            category={item}
            isDragged={isActive}
            moves={movesOf(item)}
            onOpen={() => onOpen(item)}
            onDelete={() => confirmDelete(item)}
            onDrag={drag}
          />
        )}
      />
    </>
  );
}
