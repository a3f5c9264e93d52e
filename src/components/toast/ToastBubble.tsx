import { clsx } from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import {
  hideToast,
  useToastStore,
  type Toast,
  type ToastSlot,
} from './toastStore';

function millisecondsShown({ action, failed, message }: Toast): number {
  if (action) return 8000;
  return failed ? 5000 : 2000 + message.length * 40;
}

export function ToastBubble({ slot }: { slot: ToastSlot }) {
  const toast = useToastStore((state) => state[slot]);

  useEffect(() => {
    if (!toast) return;
    const hide = () => useToastStore.setState({ [slot]: null });
    const timer = setTimeout(hide, millisecondsShown(toast));
    return () => clearTimeout(timer);
  }, [toast, slot]);

  if (!toast) return null;
  const { message, detail, failed, action } = toast;
  return (
    // It can lie over a list's rows, so taps go through unless it has a button.
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-x-2 rounded-panel bg-ink px-4',
        action ? 'flex-wrap justify-end self-stretch' : 'self-center',
      )}
    >
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        tone={failed ? 'dangerEdge' : 'brassOnInk'}
      />
      <View className={clsx('shrink grow py-1.5', action && 'basis-[6rem]')}>
        <AppText variant="control" tone="card">
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="note" tone="card" numberOfLines={4}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <TextButton
          tone="brassOnInk"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
