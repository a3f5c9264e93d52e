import { useContext } from 'react';
import { useStore } from 'zustand';
import {
  fitName,
  FormattedName,
  ResultMessage,
  ResultRoom,
} from '@/categories';
import { formatName } from '@/categories/domain/formatName';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import { ConvertedName } from './ConvertedName';

export function ResultText() {
  const { template, colorIndex } = useConversion(({ category }) => category);
  const room = useContext(ResultRoom);
  const size = useStore(
    useConverter().live,
    ({ name }) => name && fitName(formatName(template, name), room),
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
