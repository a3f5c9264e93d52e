import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BOXES = {
  success: 'border-successEdge bg-successTint',
  danger: 'border-dangerEdge bg-dangerTint',
  assist: 'border-assistEdge bg-assistTint',
  brass: 'border-brassEdge bg-brassTint',
  inkSoft: 'border-rule bg-well',
};

interface Props {
  label: string;
  tone: keyof typeof BOXES;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full border px-2 py-0.5',
        BOXES[tone],
      )}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="pill" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
