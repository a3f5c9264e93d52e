import { FormattedName, ResultMessage, useResultSizing } from '@/categories';
import { t } from '@/strings';
import { MAX_INPUT_LENGTH } from '../domain/convertDraft';
import { useConversion, useConverter } from '../hooks/useConverter';
import { ConvertedName } from './ConvertedName';

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const sizeOf = useResultSizing('name');
  const size = useConversion(({ result }) => (result ? sizeOf(result) : null));
  const isTooLong = useConversion(({ problem }) => problem === 'inputTooLong');

  if (isTooLong)
    return (
      <ResultMessage isError text={t.convert.inputTooLong(MAX_INPUT_LENGTH)} />
    );
  if (!size) return <ResultMessage text={t.convert.resultHint} />;
  return (
    <FormattedName
      testID="result"
      variant={size}
      template={template}
      colorIndex={colorIndex}
      name={<ConvertedName />}
    />
  );
}
