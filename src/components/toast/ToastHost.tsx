import { clsx } from 'clsx';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastBubble } from './ToastBubble';
import { useToastStore } from './toastStore';

const TAB_BAR = 60;
// On a shorter screen, at the standard text size, the keyboard lifts a toast on to Copy and Save.
const ROOMY_HEIGHT = 780;

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { footer } = useToastStore();
  const isOverTitle = Keyboard.isVisible() && height / fontScale < ROOMY_HEIGHT;
  const clearance = bottom + (footer || TAB_BAR);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the tab bar, but lifts a footer.
      keyboardVerticalOffset={footer - clearance}
      pointerEvents="box-none"
      className={clsx('absolute inset-0', !isOverTitle && 'justify-end')}
    >
      <View
        // Phones announce a toast when it is shown; a browser needs a live region.
        role={Platform.OS === 'web' ? 'status' : undefined}
        pointerEvents="box-none"
        className={clsx('gap-1 pb-2 pt-1', isOverTitle ? 'px-14' : 'px-4')}
        style={{ marginTop: top, marginBottom: clearance }}
      >
        <ToastBubble slot="storage" />
        <ToastBubble slot="outcome" />
      </View>
    </KeyboardAvoidingView>
  );
}
