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
  /** Says what kind of thing the label is. */
  caption?: string;
}

export function Pill({ label, tone, icon, caption }: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row flex-wrap items-center gap-x-1 rounded-panel border px-2 py-0.5',
        BOXES[tone],
      )}
    >
      {caption && (
        <AppText variant="pill" tone={tone}>
          {caption}
        </AppText>
      )}
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="pill" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
