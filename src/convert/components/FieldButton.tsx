import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';

/** A tile beside the name field. */
export function FieldButton({ icon, label, ...rest }: ButtonProps) {
  return (
    <Tappable
      className="min-w-13 grow items-center justify-center rounded-field border border-outline bg-card p-1 min-[360px]:min-w-16"
      {...rest}
    >
      {icon && <Icon name={icon} tone="ink" />}
      <AppText variant="pill">{label}</AppText>
    </Tappable>
  );
}
