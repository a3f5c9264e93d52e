import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { FieldHeading } from './FieldHeading';
import { Remark } from './Remark';

interface Props {
  label: string;
  counter?: string;
  hint?: string;
  error?: string | null;
  accessory?: ReactNode;
  /** The input. */
  children: ReactNode;
}

export function LabelledField({
  label,
  counter,
  hint,
  error,
  accessory,
  children,
}: Props) {
  return (
    <View>
      <FieldHeading label={label} aside={counter} />
      <FieldFrame invalid={!!error} trailing={accessory}>
        {children}
      </FieldFrame>
      {error ? (
        <Remark
          role="alert"
          icon="alert-circle"
          tone="danger"
          text={error}
          className="px-1 pt-1.5"
        />
      ) : (
        hint && <Remark text={hint} className="px-1 pt-1.5" />
      )}
    </View>
  );
}
