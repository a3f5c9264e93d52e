import { clsx } from 'clsx';
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastBubble } from './ToastBubble';
import { useToastStore } from './toastStore';

// The height of the tab bar or a sticky footer.
const BOTTOM_BAR = 76;
// On a shorter screen, at the standard text size, Copy and Save can reach down to the toast.
const ROOMY_HEIGHT = 640;

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasButton = useToastStore(
    ({ outcome }) => outcome?.action !== undefined,
  );
  const isOnTop = hasButton && height / fontScale < ROOMY_HEIGHT;
  const clearance = bottom + BOTTOM_BAR;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bar, so the toast sits right on the keyboard.
      keyboardVerticalOffset={-clearance}
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-0',
        isOnTop ? 'justify-start' : 'justify-end',
      )}
    >
      <View
        // Phones announce a toast when it is shown; a browser needs a live region.
        role={Platform.OS === 'web' ? 'status' : undefined}
        pointerEvents="box-none"
        className="gap-2 px-4 pb-2 pt-1"
        style={{ marginTop: top, marginBottom: clearance }}
      >
        <ToastBubble slot="storage" />
        <ToastBubble slot="outcome" />
      </View>
    </KeyboardAvoidingView>
  );
}
