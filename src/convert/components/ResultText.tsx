import { FormattedName, ResultMessage, useResultSize } from '@/categories';
import { t } from '@/strings';
import { MAX_INPUT_LENGTH } from '../domain/convertDraft';
import { useConversion, useConverter } from '../hooks/useConverter';

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const { name, result, problem } = useConversion((conversion) => conversion);
  const size = useResultSize(result, 'name');

  if (problem === 'inputTooLong')
    return (
      <ResultMessage isError text={t.convert.inputTooLong(MAX_INPUT_LENGTH)} />
    );
  if (!result) return <ResultMessage text={t.convert.resultHint} />;
  return (
    <FormattedName
      testID="result"
      variant={size}
      template={template}
      colorIndex={colorIndex}
      name={name}
    />
  );
}
