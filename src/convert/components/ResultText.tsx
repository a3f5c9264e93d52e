import { FormattedName } from '@/categories';
import { AppText } from '@/components/AppText';
import { t } from '@/strings';
import { MAX_INPUT_LENGTH } from '../domain/convertDraft';
import { useConversion, useConverter } from '../hooks/useConverter';

// About what two lines of the large type hold.
const LARGE_TYPE_LIMIT = 28;

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const { name, result, problem } = useConversion((conversion) => conversion);

  if (problem === 'inputTooLong') {
    return (
      <AppText role="alert" variant="prose" tone="danger">
        {t.convert.inputTooLong(MAX_INPUT_LENGTH)}
      </AppText>
    );
  }
  if (!result) {
    return (
      <AppText variant="prose" tone="inkMuted">
        {t.convert.resultHint}
      </AppText>
    );
  }
  return (
    <FormattedName
      testID="result"
      variant={result.length > LARGE_TYPE_LIMIT ? 'rowTitle' : 'result'}
      template={template}
      colorIndex={colorIndex}
      name={name}
    />
  );
}
