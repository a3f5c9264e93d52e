import { clsx } from 'clsx';
import { View } from 'react-native';
import { FormattedName, NewCategoryButton } from '@/categories';
import { StatePanel } from '@/components/StatePanel';
import { Tappable } from '@/components/Tappable';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';

const TAGS = [
  { colorIndex: 6, tilt: '-rotate-3 self-start' },
  { colorIndex: 1, tilt: 'rotate-2 self-end' },
  { colorIndex: 4, tilt: '-rotate-1 self-center' },
];

export function FirstFormatPanel({
  onCreate,
}: {
  onCreate: (example?: number) => void;
}) {
  const examples = t.editor.shapes.map(({ example, around }) =>
    around(example),
  );
  const picture = (
    <View className="w-64 max-w-full gap-3 pb-3">
      {TAGS.map(({ colorIndex, tilt }, index) => (
        <Tappable
          key={colorIndex}
          className={clsx('max-w-full rounded-field border px-4 py-2.5', tilt)}
          style={{
            backgroundColor: categoryColor(colorIndex).tint,
            borderColor: categoryColor(colorIndex).border,
          }}
          onPress={() => onCreate(index)}
        >
          <FormattedName
            variant="rowTitle"
            template={examples[index] ?? ''}
            colorIndex={colorIndex}
          />
        </Tappable>
      ))}
    </View>
  );

  return (
    <StatePanel
      picture={picture}
      title={t.convert.emptyTitle}
      body={t.convert.emptyBody}
    >
      <NewCategoryButton onPress={onCreate} />
    </StatePanel>
  );
}
