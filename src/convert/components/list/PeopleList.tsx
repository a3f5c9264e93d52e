import { useDeferredValue, useState, type ReactElement } from 'react';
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
  const latest = useConversion(({ list, isList }) =>
    isList || list.leftOut.length > 0 ? list : null,
  );
  const deferred = useDeferredValue(latest);
  const list = latest && deferred;
  const isList = useConversion((state) => state.isList);
  const [showsLines, setShowsLines] = useState(false);
  const [showsColumns, setShowsColumns] = useState(false);
  const openColumns = () => setShowsColumns(true);

  const people = (isList && list?.people) || [];
  const lines = (showsLines && list?.leftOut) || [];
  const rows =
    list &&
    [
      isList && (
        <ListHeading key="heading" list={list} onColumns={openColumns} />
      ),
      ...people.map((person, index) => (
        <ListRow
          key={`person ${person.key}`}
          person={person}
          last={index === people.length - 1}
        />
      )),
      <LeftOutNote
        key="note"
        lines={list.leftOut.length}
        columns={
          isList
            ? list.columns.filter(({ role }) => role === 'leftOut').length
            : 0
        }
        isOpen={lines.length > 0}
        onPress={
          list.leftOut.length > 0
            ? () => setShowsLines(!showsLines)
            : openColumns
        }
      />,
      ...lines.map((line, index) => (
        <LeftOutLine
          key={index}
          line={line}
          first={index === 0}
          last={index === lines.length - 1}
        />
      )),
    ].filter((row) => row !== false);

  return (
    <>
      <FlatList
        data={rows}
        initialNumToRender={8}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item }) => <View className="px-4">{item}</View>}
      />
      {showsColumns && <ColumnsSheet onClose={() => setShowsColumns(false)} />}
    </>
  );
}
