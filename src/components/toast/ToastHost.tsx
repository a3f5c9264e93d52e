import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastBubble } from './ToastBubble';

// The height of the tab bar or a sticky footer.
const BOTTOM_BAR = 76;

export function ToastHost() {
  const clearance = useSafeAreaInsets().bottom + BOTTOM_BAR;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bar, so the toast sits right on the keyboard.
      keyboardVerticalOffset={-clearance}
      pointerEvents="box-none"
      className="absolute inset-0 justify-end"
    >
      <View
        // Phones announce a toast when it is shown; a browser needs a live region.
        role={Platform.OS === 'web' ? 'status' : undefined}
        pointerEvents="box-none"
        className="gap-2 px-4 pb-2"
        style={{ marginBottom: clearance }}
      >
        <ToastBubble slot="storage" />
        <ToastBubble slot="outcome" />
      </View>
    </KeyboardAvoidingView>
  );
}
