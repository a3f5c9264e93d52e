import { View } from 'react-native';
import { FormattedName } from '@/categories';
import {
  isResultTooLong,
  MAX_RESULT_LENGTH,
} from '@/categories/domain/formatName';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { NameChoices, OriginalName } from '@/extraction';
import { t } from '@/strings';
import type { ConvertedPerson } from '../../domain/convertDraft';
import { withDecision } from '../../domain/draft';
import { useConverter } from '../../hooks/useConverter';

interface Props extends RowPlace {
  person: ConvertedPerson;
  isTicked: boolean;
  onCopy: () => void;
}

export function ListRow({ person, isTicked, onCopy, ...place }: Props) {
  const { drafts, category } = useConverter();
  const { name, reading, phone, concern, result } = person;

  return (
    <GroupedRow {...place}>
      <Tappable
        repeatable
        testID="list-row"
        className="flex-row items-center gap-3 px-3.5 py-2"
        onPress={onCopy}
      >
        <View className="flex-1">
          <FormattedName
            variant="rowTitle"
            template={category.template}
            colorIndex={category.colorIndex}
            name={name}
          />
          <View className="flex-row flex-wrap gap-x-2">
            {name !== reading.original && (
              <OriginalName original={reading.original} name={name} />
            )}
            {phone && <Remark className="max-w-full" text={phone.text} />}
          </View>
          {isResultTooLong(result) && (
            <Remark tone="danger" text={t.common.tooLong(MAX_RESULT_LENGTH)} />
          )}
        </View>
        {concern && <Icon name="warning-outline" size={18} tone="brass" />}
        {isTicked ? (
          <View role="img" aria-label={t.clipboard.copied}>
            <Icon name="checkmark-circle" tone="success" />
          </View>
        ) : (
          <Icon name="copy-outline" />
        )}
      </Tappable>
      {(reading.concern || reading.riskyOffer) && (
        <View className="px-3.5 pb-1">
          <NameChoices
            reading={{
              ...reading,
              suggestion: null,
              offers: [reading.offer, reading.riskyOffer].flatMap(
                (offer) => offer ?? [],
              ),
            }}
            decision={person.decision && person.name}
            onDecide={(chosen) =>
              drafts.setState((draft) =>
                withDecision(
                  draft,
                  [reading.original],
                  chosen
                    ? ((['offer', 'riskyOffer'] as const).find(
                        (kind) => reading[kind]?.name === chosen,
                      ) ?? 'whole')
                    : null,
                ),
              )
            }
          />
        </View>
      )}
    </GroupedRow>
  );
}
