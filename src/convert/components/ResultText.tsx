import { useContext } from 'react';
import {
  fitName,
  FormattedName,
  ResultMessage,
  ResultRoom,
} from '@/categories';
import { t } from '@/strings';
import { resultOf, useConversion } from '../converter';
import { ConvertedName } from './ConvertedName';

export function ResultText() {
  const { template, colorIndex } = useConversion(({ category }) => category);
  const room = useContext(ResultRoom);
  const size = useConversion(
    (state) => state.single && fitName(resultOf(state), room),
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
