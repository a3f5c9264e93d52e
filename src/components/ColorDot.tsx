import { View } from 'react-native';

export function ColorDot({ color, size }: { color: string; size: number }) {
  return (
    <View
      className="rounded-full"
      style={{ backgroundColor: color, width: size, height: size }}
    />
  );
}
