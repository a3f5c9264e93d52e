import { createContext, useContext } from 'react';
import { FieldInput, type FieldInputProps } from '@/components/FieldInput';
import { t } from '@/strings';

export const TypedTexts = createContext({ name: '', template: '' });

interface Props extends FieldInputProps {
  field: 'name' | 'template';
}

/** One of the editor's two inputs. */
export function TypedInput({ field, ...rest }: Props) {
  const text = useContext(TypedTexts)[field];
  return <FieldInput aria-label={t.editor[field]} value={text} {...rest} />;
}
