import { ResultMessage, ResultName } from '@/categories';
import { t } from '@/strings';
import { MAX_NAME_LENGTH } from '../domain/convertDraft';
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE } from '../domain/list/readList';
import { useConversion, useConverter } from '../hooks/useConverter';

const PROBLEMS = {
  nameTooLong: () => t.convert.nameTooLong(MAX_NAME_LENGTH),
  listTooLong: () => t.convert.listTooLong(MAX_LIST_LENGTH),
  tooManyPeople: () => t.convert.tooManyPeople(MAX_LIST_PEOPLE),
};

export function ResultText() {
  const { template, colorIndex } = useConverter().category;
  const name = useConversion(({ people }) => people[0]?.name);
  const problem = useConversion((conversion) => conversion.problem);

  if (problem) return <ResultMessage isError text={PROBLEMS[problem]()} />;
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
