import Ionicons from '@expo/vector-icons/Ionicons';
import { theme, type ThemeColor } from '@/design-system';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ThemeColor;
  /** A category's color, in place of a tone. */
  color?: string;
}

export function Icon({
  name,
  size = 20,
  tone = 'inkSoft',
  color = theme[tone],
}: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
