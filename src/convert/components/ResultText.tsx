import { FormattedName, ResultMessage, useNameSizing } from '@/categories';
import { t } from '@/strings';
import { MAX_NAME_LENGTH } from '../domain/convertDraft';
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE } from '../domain/list/readList';
import { useConversion, useConverter } from '../hooks/useConverter';
import { ConvertedName } from './ConvertedName';

const PROBLEMS = {
  noNames: () => t.convert.noNames,
  nameTooLong: () => t.convert.nameTooLong(MAX_NAME_LENGTH),
  listTooLong: () => t.convert.listTooLong(MAX_LIST_LENGTH),
  tooManyPeople: () => t.convert.tooManyPeople(MAX_LIST_PEOPLE),
};

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const sizeOf = useNameSizing();
  const size = useConversion(
    ({ people: [first] }) => first && sizeOf(first.result),
  );
  const problem = useConversion((conversion) => conversion.problem);

  if (problem) return <ResultMessage isError text={PROBLEMS[problem]()} />;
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
