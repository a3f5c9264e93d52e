import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  size?: number;
}

export function IconButton({ icon, label, size = 22, ...rest }: Props) {
  return (
    <Tappable
      aria-label={label}
      className="items-center justify-center"
      {...rest}
    >
      <Icon name={icon} size={size} />
    </Tappable>
  );
}
