import { createContext, memo, useContext } from 'react';
import { FieldInput, type FieldInputProps } from '@/components/FieldInput';
import { t } from '@/strings';

export const TypedTexts = createContext({ name: '', template: '' });

// A key in one input then leaves the other alone.
const Input = memo(FieldInput);

interface Props extends FieldInputProps {
  field: 'name' | 'template';
}

/** One of the editor's two inputs. */
export function TypedInput({ field, ...rest }: Props) {
  const text = useContext(TypedTexts)[field];
  return <Input aria-label={t.editor[field]} value={text} {...rest} />;
}
