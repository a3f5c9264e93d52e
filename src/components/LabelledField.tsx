import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { FieldHeading } from './FieldHeading';
import { StoreInput, type StoreInputProps } from './StoreInput';
import { Remark } from './Remark';

interface Props<State> extends StoreInputProps<State> {
  label: string;
  counter?: string;
  hint?: string;
  error?: string | null;
  accessory?: ReactNode;
}

export function LabelledField<State>({
  label,
  counter,
  hint,
  error,
  accessory,
  ...input
}: Props<State>) {
  return (
    <View>
      <FieldHeading label={label} aside={counter} />
      <FieldFrame invalid={!!error} trailing={accessory}>
        <StoreInput aria-label={label} {...input} />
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
