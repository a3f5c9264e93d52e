import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

export function IconTile({ name }: { name: IconName }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-field border border-brassEdge bg-brassTint">
      <Icon name={name} size={24} tone="brass" />
    </View>
  );
}
