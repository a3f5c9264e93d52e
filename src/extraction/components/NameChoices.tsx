import { View } from 'react-native';
import { t } from '@/strings';
import type { FoundName, NameReading } from '../domain/readName';
import { NameChoice } from './NameChoice';

interface Props {
  reading: NameReading;
  decision: string | null;
  /** Null when a choice is tapped again, which takes it back. */
  onDecide: (name: string | null) => void;
  /** False where another control already takes the whole text. */
  offersWhole?: boolean;
  /** What choosing a name gives, where that is more than the name. */
  resultOf?: (name: string) => string;
}

const isByModel = ({ method }: FoundName) => method.endsWith('_ai');

/** Each way to settle a name that needs a look, one tap apiece. */
export function NameChoices({
  reading: { offers, whole },
  decision,
  onDecide,
  offersWhole = true,
  resultOf = (name) => name,
}: Props) {
  const choices = offers.map((offer) => {
    const label = t.extraction.use(resultOf(offer.name));
    const source = isByModel(offer)
      ? t.extraction.methods[offer.method]
      : t.extraction.byApp;
    return {
      name: offer.name,
      label: offers.some(isByModel) ? `${label} · ${source}` : label,
    };
  });
  if (offersWhole)
    choices.push({ name: whole, label: t.extraction.use(whole) });

  return (
    <View className="max-w-full flex-row flex-wrap gap-x-2">
      {choices.map(({ name, label }) => (
        <NameChoice
          key={name}
          label={label}
          isChosen={name === decision}
          onPress={() => onDecide(name === decision ? null : name)}
        />
      ))}
    </View>
  );
}
