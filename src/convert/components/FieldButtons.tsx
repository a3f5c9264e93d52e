import { clsx } from 'clsx';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import { t } from '@/strings';
import { usePaste } from '../hooks/usePaste';
import { usePickContact } from '../hooks/usePickContact';
import { FieldButton } from './FieldButton';

interface Props {
  isTall: boolean;
  setEditing: (isEditing: false) => void;
}

/** The ways to fill the field without the keyboard, which each of them puts away. */
export const FieldButtons = memo(function FieldButtons({
  isTall,
  setEditing,
}: Props) {
  const paste = usePaste();
  const pick = usePickContact();

  function stopEditing(next?: () => void) {
    setEditing(false);
    Keyboard.dismiss();
    next?.();
  }

  return (
    <View className={clsx('gap-1.5', !isTall && 'flex-row')}>
      <FieldButton
        testID="paste"
        icon="clipboard-outline"
        label={t.clipboard.paste}
        onPress={() => stopEditing(paste)}
      />
      <FieldButton
        testID="pick-contact"
        aria-label={t.convert.pick}
        icon="person-circle-outline"
        label={t.convert.contacts}
        onPress={() => stopEditing(pick)}
      />
      {isTall && (
        <FieldButton
          icon="chevron-up"
          label={t.convert.collapse}
          onPress={stopEditing}
        />
      )}
    </View>
  );
});
