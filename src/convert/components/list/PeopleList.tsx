import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useConversion } from '../../converter';
import { ColumnsSheet } from './ColumnsSheet';
import { LeftOutLine } from './LeftOutLine';
import { LeftOutNote } from './LeftOutNote';
import { ListHeading } from './ListHeading';
import { ListRow } from './ListRow';

interface Props {
  header: ReactElement;
  footer: ReactElement;
}

/** Convert's scrolling page: the form, a list's people, and what was left out of it. */
export function PeopleList({ header, footer }: Props) {
  const isList = useConversion((state) => state.isList);
  const list = useConversion((state) =>
    state.isList || state.list.leftOut.length > 0 ? state.list : null,
  );
  const [showsLines, setShowsLines] = useState(false);
  const [showsColumns, setShowsColumns] = useState(false);
  const openColumns = () => setShowsColumns(true);

  const people = isList && list ? list.people : [];
  const lines = showsLines && list ? list.leftOut : [];
  const rows = list && [
    ...people.map((person, index) => (
      <ListRow
        key={`person ${person.key}`}
        person={person}
        last={index === people.length - 1}
      />
    )),
    <LeftOutNote
      key="note"
      list={list}
      showsLines={showsLines}
      onShowLines={setShowsLines}
      onColumns={openColumns}
    />,
    ...lines.map((line, index) => (
      <LeftOutLine
        key={index}
        line={line}
        first={index === 0}
        last={index === lines.length - 1}
      />
    )),
  ];

  return (
    <>
      <FlatList
        data={rows}
        initialNumToRender={8}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {header}
            {isList && list && (
              <ListHeading list={list} onColumns={openColumns} />
            )}
          </>
        }
        ListFooterComponent={footer}
        renderItem={({ item }) => <View className="px-4">{item}</View>}
      />
      {showsColumns && <ColumnsSheet onClose={() => setShowsColumns(false)} />}
    </>
  );
}
