import { ResultPanel } from '@/categories';
import { MAX_RESULT_LENGTH } from '@/categories/domain/formatName';
import { Pill } from '@/components/Pill';
import { MethodBadge } from '@/extraction';
import { t } from '@/strings';
import { isTooLong, useConversion } from '../converter';
import { ResultText } from './ResultText';

const TOO_LONG = (
  <Pill tone="danger" label={t.common.tooLong(MAX_RESULT_LENGTH)} />
);
const NEEDS_LOOK = <Pill tone="brass" label={t.extraction.check} />;

export function ConversionPanel() {
  const colorIndex = useConversion(({ category }) => category.colorIndex);
  const hasName = useConversion(({ single }) => !!single);
  const warning = useConversion((state) => {
    if (isTooLong(state)) return TOO_LONG;
    // Typed text is only copied, and half of a name is no cause for a badge.
    return state.draft.pick && state.single?.concern ? NEEDS_LOOK : undefined;
  });
  const method = useConversion(({ single }) =>
    single?.isPicked || single?.method !== 'none' ? single?.method : undefined,
  );

  return (
    <ResultPanel
      title={t.convert.result}
      colorIndex={colorIndex}
      warning={warning}
      badge={method && <MethodBadge method={method} />}
      message={hasName ? null : t.convert.resultHint}
    >
      {(width) => <ResultText width={width} />}
    </ResultPanel>
  );
}
