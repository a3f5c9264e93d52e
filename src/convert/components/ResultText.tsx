import { useStore } from 'zustand';
import { fitName, FormattedName } from '@/categories';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import { ConvertedName } from './ConvertedName';

export function ResultText({ width }: { width: number }) {
  const { live, copy } = useConverter();
  const { template, colorIndex } = useConversion(({ category }) => category);
  const size = useStore(live, ({ name }) => fitName(template, name, width));
  return (
    <Tappable
      accessibilityHint={t.convert.copy}
      className="grow justify-center web:block web:!min-h-[4.5rem] web:w-full web:text-left"
      onPress={copy}
    >
      <FormattedName
        variant={size}
        testID="result"
        template={template}
        colorIndex={colorIndex}
        name={<ConvertedName />}
      />
    </Tappable>
  );
}
