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
  /** What a screen reader says in place of the label. */
  spoken?: string;
}

export function Pill({ label, tone, icon, spoken }: Props) {
  return (
    <View
      {...(spoken && { accessible: true, role: 'group', 'aria-label': spoken })}
      className={clsx(
        'max-w-full flex-row flex-wrap items-center gap-x-1 rounded-panel border px-2 py-0.5',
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
