import { clsx } from 'clsx';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  solid: { box: 'border-ink bg-ink', tone: 'card' },
  outlined: { box: 'border-outline bg-card', tone: 'ink' },
  danger: { box: 'border-danger bg-danger', tone: 'card' },
  disabled: { box: 'border-rule bg-well', tone: 'inkMuted' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
}

export function Button({
  label,
  icon,
  look = 'solid',
  className,
  ...rest
}: ButtonProps) {
  const { box, tone } = LOOKS[rest.disabled ? 'disabled' : look];
  return (
    <Tappable
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-card border px-3 py-3',
        box,
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText variant="action" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
