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
    const timer = setTimeout(() => hideToast(slot), millisecondsShown(toast));
    return () => clearTimeout(timer);
  }, [toast, slot]);

  if (!toast) return null;
  const { message, failed, action } = toast;
  return (
    // On a small phone it lies over Copy, so taps go through unless it has a button.
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-2 rounded-panel bg-ink px-4',
        action ? 'self-stretch' : 'self-center',
      )}
    >
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        tone={failed ? 'dangerEdge' : 'brassOnInk'}
      />
      <AppText variant="control" tone="card" className="shrink grow py-3">
        {message}
      </AppText>
      {action && (
        <TextButton
          tone="brassOnInk"
          label={action.label}
          onPress={() => {
            hideToast(slot);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
