import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import type { Target } from '../domain/category';
import { TargetLine } from './TargetLine';
import { TargetSheet } from './TargetSheet';

interface Props {
  target: Target;
  /** Left out once the target is settled. */
  onChange?: (target: Target) => void | Promise<void>;
}

export function CategoryStrip({ target, onChange }: Props) {
  const [isChoosing, setIsChoosing] = useState(false);
  if (!onChange) return <TargetLine target={target} />;

  return (
    <>
      <Tappable
        testID="category-strip"
        accessibilityHint={t.batch.chooseTarget}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosing(true);
        }}
      >
        <TargetLine target={target} icon="chevron-down" />
      </Tappable>
      {isChoosing && (
        <TargetSheet
          target={target}
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
