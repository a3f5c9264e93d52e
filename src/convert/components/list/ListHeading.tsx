import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Conversion } from '../../domain/convertDraft';
import { withDecision } from '../../domain/draft';
import { useConversion, useConverter } from '../../hooks/useConverter';

const withOpenOffers = ({ people }: Conversion) =>
  people.flatMap(({ concern, reading }) =>
    concern && reading.offer ? reading.original : [],
  );

export function ListHeading() {
  const { drafts, convert } = useConverter();
  // Preview, which opens over this, has a button with the same id.
  const isShown = useIsFocused();
  const offers = useConversion(
    (conversion) => withOpenOffers(conversion).length,
  );

  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <SectionLabel text={t.convert.oneByOne} />
      {offers > 0 && (
        <TextButton
          testID={isShown ? 'use-suggestions' : undefined}
          icon="cut-outline"
          className="pt-2"
          label={t.extraction.useAll(offers)}
          onPress={() =>
            drafts.setState((draft) =>
              withDecision(draft, withOpenOffers(convert(draft)), 'offer'),
            )
          }
        />
      )}
    </View>
  );
}
