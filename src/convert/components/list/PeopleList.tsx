import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import type { ConvertedPerson } from '../../domain/convertDraft';
import { useConversion } from '../../hooks/useConverter';
import { useCopyPeople } from '../../hooks/useCopyPeople';
import { ListHeading } from './ListHeading';
import { ListRow } from './ListRow';

const NO_LIST: readonly ConvertedPerson[] = [];

interface Props {
  ref: Ref<FlatList<ConvertedPerson>>;
  header: ReactElement;
  footer: ReactElement;
}

/** Convert's scrolling page, with a row for each person when the field holds a list. */
export function PeopleList({ ref, header, footer }: Props) {
  const people = useConversion((conversion) =>
    conversion.people.length > 1 ? conversion.people : NO_LIST,
  );
  const copy = useCopyPeople();
  // By row. A tick lapses once its row has another result.
  const [copiedResults, setCopiedResults] = useState<Record<number, string>>(
    {},
  );

  async function copyOne(person: ConvertedPerson, index: number) {
    if (await copy([person]))
      setCopiedResults((copied) => ({ ...copied, [index]: person.result }));
  }

  return (
    <FlatList
      ref={ref}
      data={people}
      initialNumToRender={6}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <View className="px-4">
          {index === 0 && <ListHeading />}
          <ListRow
            person={item}
            isTicked={copiedResults[index] === item.result}
            onCopy={() => copyOne(item, index)}
            first={index === 0}
            last={index === people.length - 1}
          />
        </View>
      )}
    />
  );
}
