import { View } from 'react-native';
import { t } from '@/strings';
import type { Decision } from '../domain/reading/decision';
import type { NameReading } from '../domain/reading/nameReading';
import { NameChoice } from './NameChoice';

interface Props {
  reading: NameReading;
  decision: Decision | null;
  /** Null when a choice is tapped again, which takes it back. */
  onDecide: (decision: Decision | null) => void;
}

/** Each way to settle a name that needs a look, one tap apiece. */
export function NameChoices({ reading, decision, onDecide }: Props) {
  const { offer, riskyOffer, whole, concern } = reading;
  const choices = [
    ['offer', offer && t.extraction.use(offer.name)],
    [
      'whole',
      concern === 'doubtfulCut'
        ? t.extraction.keep(whole)
        : t.extraction.keepText,
    ],
    ['riskyOffer', riskyOffer && t.extraction.use(riskyOffer.name)],
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {choices.map(
        ([choice, label]) =>
          label && (
            <NameChoice
              key={choice}
              label={label}
              isChosen={choice === decision}
              onPress={() => onDecide(choice === decision ? null : choice)}
            />
          ),
      )}
    </View>
  );
}
