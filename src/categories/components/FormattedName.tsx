import { memo, useMemo } from 'react';
import { AppText, type TextVariant } from '@/components/AppText';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';
import { splitTemplate } from '../domain/template';

interface Props {
  template: string;
  colorIndex: number;
  /** Already cleaned. The sample name if left out. */
  name?: string;
  variant: TextVariant;
  testID?: string;
}

/** A name in a format, with the label in the category's colour. */
export const FormattedName = memo(function FormattedName({
  template,
  colorIndex,
  name = t.categories.sampleName,
  variant,
  testID,
}: Props) {
  // The same elements each time, so a keystroke does not render the label again.
  const [prefix, suffix] = useMemo(() => {
    const label = splitTemplate(template);
    const style = { color: categoryColor(colorIndex).strong };
    return [label?.prefix, label?.suffix].map(
      (text, side) =>
        text && (
          <AppText key={side} variant={variant} style={style}>
            {text}
          </AppText>
        ),
    );
  }, [template, colorIndex, variant]);

  return (
    <AppText testID={testID} variant={variant}>
      {prefix}
      {name}
      {suffix}
    </AppText>
  );
});
