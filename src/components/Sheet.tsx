import type { ReactNode } from 'react';
import { Modal, View, type ModalProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TapShield } from './TapShield';

interface Props extends Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ label, onClose, children, ...modal }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      {...modal}
    >
      <View className="flex-1 bg-scrim">
        <View
          className="min-h-16 flex-1"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className="shrink rounded-t-sheet bg-card"
          onAccessibilityEscape={onClose}
        >
          <View className="my-3 h-1 w-10 self-center rounded-full bg-rule" />
          {children}
          <SafeAreaView edges={['bottom']} />
        </View>
      </View>
      <TapShield />
    </Modal>
  );
}
