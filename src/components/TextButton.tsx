import { clsx } from 'clsx';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function TextButton({
  label,
  icon,
  tone = 'brass',
  className,
  ...rest
}: Props) {
  const shownTone = rest.disabled ? 'inkMuted' : tone;
  return (
    <Tappable
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-1.5 px-1',
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={shownTone} />}
      <AppText variant="control" tone={shownTone} className="shrink">
        {label}
      </AppText>
    </Tappable>
  );
}
