import { clsx } from 'clsx';
import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props extends ViewProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export const Remark = memo(function Remark({
  text,
  tone = 'inkMuted',
  icon,
  className,
  ...rest
}: Props) {
  return (
    <View
      className={clsx('flex-row items-center gap-1.5', className)}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="note" tone={tone} className="shrink">
        {text}
      </AppText>
    </View>
  );
});
