import Ionicons from '@expo/vector-icons/Ionicons';
import { theme, type ThemeColor } from '@/design-system';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ThemeColor;
}

export function Icon({ name, size = 20, tone = 'inkSoft' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={theme[tone]} />;
}
