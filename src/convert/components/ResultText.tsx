import { ResultMessage, ResultName } from '@/categories';
import { t } from '@/strings';
import { MAX_INPUT_LENGTH } from '../domain/convertDraft';
import { useConversion, useConverter } from '../hooks/useConverter';

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const name = useConversion((conversion) => conversion.name);
  const isTooLong = useConversion(({ problem }) => problem === 'inputTooLong');

  if (isTooLong)
    return (
      <ResultMessage isError text={t.convert.inputTooLong(MAX_INPUT_LENGTH)} />
    );
  if (!name) return <ResultMessage text={t.convert.resultHint} />;
  return (
    <ResultName
      testID="result"
      template={template}
      colorIndex={colorIndex}
      name={name}
    />
  );
}
