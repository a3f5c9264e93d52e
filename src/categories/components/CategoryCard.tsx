import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { SwipeToDelete, type RowAction } from '@/components/SwipeToDelete';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';
import type { Category } from '../domain/category';
import { templateToShow } from '../templateToShow';
import { FormattedName } from './FormattedName';

interface Props {
  category: Category;
  isDragged: boolean;
  moves: RowAction[];
  onOpen: () => void;
  onDelete: () => void;
  onDrag: () => void;
}

export function CategoryCard({
  category,
  isDragged,
  moves,
  onOpen,
  onDelete,
  onDrag,
}: Props) {
  const { name, template, colorIndex } = category;
  const { strong, tint, border } = categoryColor(colorIndex);
  return (
    <View className="mx-4 mb-2.5 overflow-hidden rounded-card border border-rule">
      <SwipeToDelete
        testID="category-row"
        className="flex-1 flex-row"
        otherActions={moves}
        onPress={onOpen}
        onDelete={onDelete}
        trailing={
          // A Pressable can report a quick tap after it has ended, when nothing would end the drag.
          <View
            accessible
            role="button"
            aria-label={t.categories.reorder(name)}
            className={clsx(
              'w-13 items-center justify-center web:touch-none',
              isDragged && 'bg-brassTint',
            )}
            onStartShouldSetResponder={() => true}
            onResponderGrant={onDrag}
          >
            <Icon name="reorder-two-outline" size={22} />
          </View>
        }
      >
        <View
          className="w-12 items-center justify-center border-r"
          style={{ backgroundColor: tint, borderColor: border }}
        >
          <ColorDot color={strong} size={16} />
        </View>
        <View className="flex-1 gap-0.5 py-3 pl-3.5">
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="note" tone="inkMuted">
            {templateToShow(template)}
          </AppText>
          <FormattedName
            variant="control"
            template={template}
            colorIndex={colorIndex}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
}
