import { ResultPanel } from '@/categories';
import { MAX_RESULT_LENGTH } from '@/categories/domain/formatName';
import { Pill } from '@/components/Pill';
import { MethodBadge } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../hooks/useConverter';
import { ResultText } from './ResultText';

export function ConversionPanel() {
  const { category } = useConverter();
  const method = useConversion((conversion) => conversion.method);
  const doubtful = useConversion((conversion) => conversion.doubtful);
  const isTooLong = useConversion(({ problem }) => problem === 'resultTooLong');

  return (
    <ResultPanel
      title={t.convert.result}
      colorIndex={category.colorIndex}
      badges={
        <>
          {isTooLong && (
            <Pill tone="danger" label={t.common.tooLong(MAX_RESULT_LENGTH)} />
          )}
          {doubtful && <Pill tone="brass" label={t.extraction.check} />}
          {method && <MethodBadge method={method} />}
        </>
      }
    >
      <ResultText />
    </ResultPanel>
  );
}
