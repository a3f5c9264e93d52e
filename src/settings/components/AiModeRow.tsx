import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import type { AiMode } from '../domain/settings';

interface Props {
  mode: AiMode;
  selected: boolean;
  onSelect: () => void;
}

export function AiModeRow({ mode, selected, onSelect }: Props) {
  const { title, detail } = t.settings.modes[mode];
  return (
    <Tappable
      repeatable
      role="radio"
      aria-checked={selected}
      className={clsx(
        'flex-row items-center gap-3 px-4 py-3',
        selected && 'bg-brassTint',
      )}
      onPress={onSelect}
    >
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="note" tone="inkMuted">
          {detail}
        </AppText>
      </View>
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        tone={selected ? 'brass' : 'outline'}
      />
    </Tappable>
  );
}
