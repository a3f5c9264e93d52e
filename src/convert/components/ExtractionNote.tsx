import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { OfferButton } from '@/extraction';
import { withOfferTaken } from '@/extraction/domain/readContactName';
import { t } from '@/strings';
import { withLabelKept, withPick } from '../domain/draft';
import { useConversion, useConverter } from '../hooks/useConverter';

const ROW = 'min-h-11 flex-row items-center justify-between gap-2 px-1';

export function ExtractionNote() {
  const { drafts } = useConverter();
  const labelled = useConversion((conversion) => conversion.labelled);
  const offer = useConversion(({ reading }) => reading?.offer);
  const keepsLabel = useConversion((_, draft) => draft.keepsLabel);
  const pick = useConversion((_, draft) => draft.pick);

  if (labelled) {
    return (
      <Tappable
        className={ROW}
        onPress={() =>
          drafts.setState((draft) => withLabelKept(draft, !keepsLabel))
        }
      >
        {/* Pasted text can be long, and this note must not push Copy away either. */}
        <AppText
          variant="note"
          tone="inkSoft"
          numberOfLines={labelled.length > 40 ? 2 : undefined}
          className="flex-1"
        >
          {keepsLabel ? t.convert.labelKept : t.convert.extractedFrom(labelled)}
        </AppText>
        <AppText variant="control" tone="brass" className="max-w-32">
          {keepsLabel ? t.convert.removeLabel : t.convert.useOriginal}
        </AppText>
      </Tappable>
    );
  }

  return (
    <View className={ROW}>
      {pick && offer ? (
        <OfferButton
          name={offer}
          onPress={() =>
            drafts.setState(
              withPick({ ...pick, reading: withOfferTaken(pick.reading) }),
            )
          }
        />
      ) : (
        <Remark
          className="shrink"
          text={pick ? t.convert.pickedHint : t.convert.pickHint}
        />
      )}
    </View>
  );
}
