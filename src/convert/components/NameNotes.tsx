import { ScrollView } from 'react-native';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { NameChoice, NameChoices } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../converter';
import type { SingleName } from '../domain/convertDraft';
import { withoutLateAnswer, withPickChanged } from '../domain/draft';

// All that sets 김민ㅈ or Min- apart from a plain name, a key before it is one.
const HALF_TYPED = /^[ㄱ-ㆎ\u119e\u11a2 ,.'’-]*$/;

function isWorthNoting({ source, reading, isPicked }: SingleName): boolean {
  return (
    isPicked ||
    [reading, ...reading.offers].some(
      ({ name }) =>
        !source.startsWith(name) || !HALF_TYPED.test(source.slice(name.length)),
    )
  );
}

/** What was or could be done to the name, a tap each. It is always one line, so Copy never moves. */
export function NameNotes() {
  const { change } = useConverter();
  const single = useConversion(({ single }) =>
    single && isWorthNoting(single) ? single : null,
  );
  const typedName = useConversion(({ draft: { pick, unusedName }, single }) =>
    pick?.edited === null && unusedName !== single?.name ? unusedName : '',
  );

  const isExtracted = single && single.source !== single.reading.name;

  function decide(decision: string | null) {
    change((draft) => {
      const decided = { ...withoutLateAnswer(draft), decision };
      return single?.isPicked
        ? withPickChanged(decided, { edited: null })
        : decided;
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="min-h-11 gap-2 px-5"
    >
      {single?.reading.concern && (
        <NameChoices
          reading={single.reading}
          decision={single.decision}
          offersWhole={single.isPicked && !isExtracted}
          onDecide={decide}
        />
      )}
      {isExtracted && single.name === single.source && (
        <NameChoice
          label={t.extraction.use(single.reading.name)}
          isChosen={false}
          onPress={() => decide(null)}
        />
      )}
      {isExtracted && single.name !== single.source && (
        <Tappable
          accessibilityHint={t.extraction.use(single.source)}
          className="justify-center"
          onPress={() => decide(single.source)}
        >
          <Remark
            icon="arrow-undo-outline"
            tone="brass"
            text={t.convert.extractedFrom(single.source)}
          />
        </Tappable>
      )}
      {!!typedName && (
        <NameChoice
          label={t.extraction.use(typedName)}
          isChosen={false}
          onPress={() =>
            change((draft) => withPickChanged(draft, { edited: typedName }))
          }
        />
      )}
    </ScrollView>
  );
}
