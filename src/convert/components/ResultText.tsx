import { FormattedName, ResultMessage, useNameSizing } from '@/categories';
import { t } from '@/strings';
import { resultOf, useConversion } from '../converter';
import { ConvertedName } from './ConvertedName';

export function ResultText() {
  const { template, colorIndex } = useConversion(({ category }) => category);
  const sizeOf = useNameSizing();
  const size = useConversion(
    (state) => state.single && sizeOf(resultOf(state)),
  );

  if (!size) return <ResultMessage text={t.convert.resultHint} />;
  return (
    <FormattedName
      variant={size}
      testID="result"
      template={template}
      colorIndex={colorIndex}
      name={<ConvertedName />}
    />
  );
}
