import { ScrollView } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { NameChoice, NameChoices } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import type { SingleName } from '../domain/convertDraft';
import { withoutLateAnswer, withPickChanged } from '../domain/draft';

// All that sets 김민ㅈ or Min- apart from a plain name, a key before it is one.
const HALF_TYPED = /^[ㄱ-ㆎ\u119e\u11a2 ,.'’-]*$/;

const isHalfTyped = ({ source, reading, isPicked }: SingleName) =>
  !isPicked &&
  [reading, ...reading.offers].every(
    ({ name }) =>
      source.startsWith(name) && HALF_TYPED.test(source.slice(name.length)),
  );

/** What was or could be done to the name, a tap each. It keeps one height, so Copy never moves. */
export function NameNotes() {
  const { change } = useConverter();
  const single = useConversion(({ single }) =>
    single && !isHalfTyped(single) ? single : null,
  );
  const isExtracted = single && single.source !== single.reading.name;

  function decide(decision: string | null) {
    const own = single?.isPicked ? { edited: null } : {};
    change((draft) =>
      withPickChanged({ ...withoutLateAnswer(draft), decision }, own),
    );
  }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="min-h-11 grow gap-2 px-5"
    >
      {single?.reading.concern && (
        <NameChoices
          reading={single.reading}
          decision={single.decision}
          offersWhole={false}
          onDecide={decide}
        />
      )}
      {isExtracted && single.name === single.source && (
        <NameChoice
          label={t.extraction.use(single.reading.name)}
          onPress={() => decide(null)}
        />
      )}
      {isExtracted && single.name !== single.source && (
        <Tappable
          accessibilityHint={t.extraction.use(single.source)}
          className="w-28 grow flex-row items-center gap-1.5"
          onPress={() => decide(single.source)}
        >
          <Icon name="arrow-undo-outline" size={16} tone="brass" />
          <AppText
            variant="note"
            tone="brass"
            numberOfLines={2}
            className="shrink"
          >
            {t.convert.extractedFrom(single.source)}
          </AppText>
        </Tappable>
      )}
    </ScrollView>
  );
}
