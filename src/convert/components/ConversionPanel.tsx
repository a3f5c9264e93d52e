import { ResultPanel } from '@/categories';
import {
  isResultTooLong,
  MAX_RESULT_LENGTH,
} from '@/categories/domain/formatName';
import { Pill } from '@/components/Pill';
import { MethodBadge } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../hooks/useConverter';
import { useCopyPeople } from '../hooks/useCopyPeople';
import { ResultText } from './ResultText';

export function ConversionPanel() {
  const { category } = useConverter();
  const copy = useCopyPeople();
  const count = useConversion(({ people }) => people.length);
  const isTooLong = useConversion(({ single }) =>
    isResultTooLong(single?.result ?? ''),
  );
  // Typed text is only copied, and half of a name is no cause for a badge.
  const needsLook = useConversion(
    ({ single }, { pick }) => !!pick && !!single?.concern,
  );
  const method = useConversion(({ single, isPicked }) =>
    isPicked || single?.method !== 'none' ? single?.method : undefined,
  );

  return (
    <ResultPanel
      title={t.convert.result}
      colorIndex={category.colorIndex}
      onCopy={count > 0 ? () => copy() : undefined}
      badges={
        <>
          {count > 1 && (
            <Pill tone="inkSoft" label={t.convert.firstOf(count)} />
          )}
          {isTooLong && (
            <Pill tone="danger" label={t.common.tooLong(MAX_RESULT_LENGTH)} />
          )}
          {needsLook && <Pill tone="brass" label={t.extraction.check} />}
          {method && <MethodBadge method={method} />}
        </>
      }
    >
      <ResultText />
    </ResultPanel>
  );
}
