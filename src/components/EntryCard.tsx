import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  title: string;
  hint: string;
}

/** The way into a job. */
export function EntryCard({ icon, title, hint, ...rest }: Props) {
  return (
    <Tappable
      className="flex-row items-center gap-3.5 rounded-card border border-rule bg-card px-4 py-3"
      {...rest}
    >
      <IconTile name={icon} />
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="note" tone="inkMuted">
          {hint}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}
