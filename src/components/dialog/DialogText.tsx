import { FlatList, View } from 'react-native';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import type { Question } from './dialogStore';

/** Scrolls by itself, so the buttons under it stay in reach however long it is. */
export function DialogText({ question }: { question: Question }) {
  const { icon, title, body, details } = question;
  return (
    <FlatList
      tabIndex={0}
      data={details}
      contentContainerClassName="gap-2 px-5 pt-2"
      ListHeaderComponent={
        <View className="items-center gap-2 pb-3">
          {icon && <IconTile name={icon} />}
          <AppText
            role="heading"
            aria-level={2}
            variant="headline"
            className="max-w-full text-center"
          >
            {title}
          </AppText>
          <AppText
            variant="prose"
            tone="inkSoft"
            className="max-w-full text-center"
          >
            {body}
          </AppText>
        </View>
      }
      renderItem={({ item }) => (
        <View className="rounded-field bg-well px-3.5 py-2">
          <AppText selectable variant="rowTitle">
            {item.title}
          </AppText>
          <AppText variant="note" tone="inkSoft">
            {item.note}
          </AppText>
        </View>
      )}
    />
  );
}
