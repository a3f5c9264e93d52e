import type { ReactNode } from 'react';
import { Modal, View, type ModalProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '@/strings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TapShield } from './TapShield';

interface Props extends Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  title: string;
  /** A dialog draws its title itself. */
  hasHeading?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  hasHeading = true,
  onClose,
  children,
  ...modal
}: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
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
          {hasHeading && (
            <View className="flex-row items-center pl-5 pr-3">
              <AppText
                role="heading"
                aria-level={2}
                variant="screenTitle"
                className="flex-1"
              >
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t.common.close}
                onPress={onClose}
              />
            </View>
          )}
          {children}
          <SafeAreaView edges={['bottom']} />
        </View>
      </View>
      <TapShield />
    </Modal>
  );
}
