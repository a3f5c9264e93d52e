import { memo } from 'react';
import { View } from 'react-native';
import { FieldHeading } from '@/components/FieldHeading';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { categoryPalette } from '@/design-system';
import { t } from '@/strings';

interface Props {
  selected: number;
  onSelect: (colorIndex: number) => void;
}

export const ColorPicker = memo(function ColorPicker({
  selected,
  onSelect,
}: Props) {
  return (
    <>
      <FieldHeading label={t.editor.color} aside={t.editor.colors[selected]} />
      <View
        role="radiogroup"
        aria-label={t.editor.color}
        className="flex-row flex-wrap rounded-card border border-rule bg-card p-1.5"
      >
        {categoryPalette.map(({ key, strong }, index) => (
          <Tappable
            key={key}
            repeatable
            role="radio"
            aria-label={t.editor.colors[index]}
            aria-checked={index === selected}
            className="w-[16.66%] items-center py-1.5"
            onPress={() => onSelect(index)}
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{
                borderColor: index === selected ? strong : 'transparent',
              }}
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full"
                style={{ backgroundColor: strong }}
              >
                {index === selected && <Icon name="checkmark" tone="card" />}
              </View>
            </View>
          </Tappable>
        ))}
      </View>
    </>
  );
});
