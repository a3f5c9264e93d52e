import { FlatList } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import type { Target } from '../domain/category';
import { useCategories } from '../hooks/useCategories';
import { TargetLine } from './TargetLine';

interface Props {
  target: Target;
  /** The sheet stays up until this is done, so that Apply cannot come first. */
  onChoose: (target: Target) => void | Promise<void>;
  onClose: () => void;
}

export function TargetSheet({ target, onChoose, onClose }: Props) {
  const targets = [null, ...useCategories()].map((option) => ({
    key: option?.id ?? '',
    option,
  }));
  return (
    <Sheet title={t.batch.chooseTarget} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={t.batch.chooseTarget}
        data={targets}
        initialNumToRender={20}
        renderItem={({ item: { option } }) => {
          const isCurrent = option?.id === target?.id;
          return (
            <Tappable
              role="radio"
              aria-checked={isCurrent}
              onPress={async () => {
                if (!isCurrent) await onChoose(option);
                onClose();
              }}
            >
              <TargetLine
                target={option}
                icon={isCurrent ? 'radio-button-on' : 'radio-button-off'}
              />
            </Tappable>
          );
        }}
      />
    </Sheet>
  );
}
