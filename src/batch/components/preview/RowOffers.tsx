import { View } from 'react-native';
import { Remark } from '@/components/Remark';
import { nameToShow } from '@/contacts';
import { AiStatus, NameChoice, NameChoices } from '@/extraction';
import { digitsOf } from '@/lib/domain/phoneNumber';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import type { RowStatus, WayIn } from '../../domain/batchRow';
import { NumberField } from './NumberField';

interface Props {
  preview: Preview;
  index: number;
  row: RowStatus;
}

/** The end of a contact's number tells it from another of the same name. */
function labelOf(way: WayIn, preview: Preview): string {
  if (way === 'new') return t.batch.addAsNew;
  const { displayName, phones } = way.contact;
  const label = t.batch.rename(nameToShow(displayName));
  const ending =
    preview.namesakeIdOf(way) && digitsOf(phones[0] ?? '').slice(-4);
  return ending ? `${label} · ${ending}` : label;
}

/** The ways to settle a row, one tap apiece. They stay once it is settled, so that it does not move. */
export function RowOffers({ preview, index, row }: Props) {
  const { reading, match, ai, keepsName } = row;
  const { concern, offers, suggestion } = reading;
  const hasNames = !keepsName && (concern !== null || offers.length > 0);
  const hasNumberField =
    row.hasTypedNumber || (match && !row.phone?.isComplete);
  const ways = match?.offered ?? [];
  if (!hasNames && !hasNumberField && ways.length === 0) return null;

  return (
    <View className="-mt-2 flex-row flex-wrap items-center gap-x-2 pb-1">
      {hasNumberField && (
        <NumberField
          row={row}
          onChangeText={(text) => preview.typeNumber(index, text)}
          onFocus={() => preview.noteFocus(index)}
          onBlur={() => preview.noteFocus(null)}
        />
      )}
      {ways.map((way) => (
        <NameChoice
          key={way === 'new' ? way : way.contact.id}
          label={labelOf(way, preview)}
          isChosen={way === row.chosenWay}
          onPress={() =>
            preview.chooseWay(index, way === row.chosenWay ? null : way)
          }
        />
      ))}
      {hasNames && (
        <NameChoices
          reading={reading}
          decision={row.isEdited || row.concern ? null : row.name}
          // Beside a suggestion, the row's switch takes the whole text.
          offersWhole={
            offers.length === 0 || (concern === 'doubtfulCut' && !suggestion)
          }
          resultOf={(name) => preview.nameIfChosen(row, name)}
          // A name that a model made sure has no undecided state to go back to.
          onDecide={(name) =>
            preview.decide(index, name ?? (concern ? null : reading.whole))
          }
        />
      )}
      <AiStatus progress={ai} />
      {hasNames && concern === 'doubtfulCut' && (
        <Remark className="w-full pb-1.5" text={t.extraction.risks[concern]} />
      )}
    </View>
  );
}
