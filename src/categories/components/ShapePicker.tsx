import { memo } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import type { Shape } from '../domain/categoryDraft';

interface Props {
  selected: Shape | undefined;
  onSelect: (shape: Shape) => void;
}

export const ShapePicker = memo(function ShapePicker({
  selected,
  onSelect,
}: Props) {
  return (
    <View
      role="radiogroup"
      aria-label={t.editor.shape}
      className="flex-row flex-wrap gap-x-2"
    >
      {t.editor.shapes.map((shape) => (
        <Tappable
          key={shape.example}
          repeatable
          role="radio"
          aria-checked={shape === selected}
          className="max-w-full justify-center"
          onPress={() => onSelect(shape)}
        >
          <Pill
            tone={shape === selected ? 'brass' : 'inkSoft'}
            icon={shape === selected ? 'checkmark' : undefined}
            label={shape.around(t.editor.shapeLabel)}
          />
        </Tappable>
      ))}
    </View>
  );
});
