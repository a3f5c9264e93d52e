import type { ReactNode } from 'react';
import { AppText, type TextVariant } from '@/components/AppText';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';
import { splitTemplate } from '../domain/template';

interface Props {
  template: string;
  colorIndex: number;
  /** Already cleaned. The sample name if left out. */
  name?: ReactNode;
  variant: TextVariant;
  testID?: string;
}

/** A name in a format, with the label in the category's color. */
export function FormattedName({
  template,
  colorIndex,
  name = t.categories.sampleName,
  variant,
  testID,
}: Props) {
  const label = splitTemplate(template);
  const colored = (text?: string) =>
    text && (
      <AppText
        variant={variant}
        style={{ color: categoryColor(colorIndex).strong }}
      >
        {text}
      </AppText>
    );

  return (
    <AppText testID={testID} variant={variant}>
      {colored(label?.prefix)}
      {name}
      {colored(label?.suffix)}
    </AppText>
  );
}
