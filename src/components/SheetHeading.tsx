import { View } from 'react-native';
import { t } from '@/strings';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onClose: () => void;
}

export function SheetHeading({ title, onClose }: Props) {
  return (
    <View className="flex-row items-center pl-5 pr-3">
      <AppText
        role="heading"
        aria-level={2}
        variant="screenTitle"
        className="flex-1"
      >
        {title}
      </AppText>
      <IconButton icon="close" label={t.common.close} onPress={onClose} />
    </View>
  );
}
