import { SectionList } from 'react-native';
import { useCategories } from '@/categories';
import { IconTile } from '@/components/IconTile';
import { SectionLabel } from '@/components/SectionLabel';
import { StatePanel } from '@/components/StatePanel';
import { languageTag, t } from '@/strings';
import { groupByDay, type HistoryDay } from '../domain/groupByDay';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { useHistory } from '../hooks/useHistory';
import { useToday } from '../hooks/useToday';
import { HistoryRow } from './HistoryRow';

const dateFormat = new Intl.DateTimeFormat(languageTag, {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});
const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

const titleOf = ({ daysAgo, date }: HistoryDay) =>
  [t.history.today, t.history.yesterday][daysAgo] ?? dateFormat.format(date);

export function HistoryList() {
  const entries = useHistory();
  const today = useToday();
  const deleteEntry = useDeleteEntry();
  const categoryNames = new Map<string | null, string>(
    useCategories().map(({ id, name }) => [id, name]),
  );

  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <StatePanel
        picture={<IconTile name="time-outline" />}
        title={t.history.empty}
        body={t.history.emptyBody}
      />
    );
  }

  return (
    <SectionList
      sections={groupByDay(entries, today)}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={CONTENT_PADDING}
      renderSectionHeader={({ section }) => (
        <SectionLabel text={titleOf(section)} />
      )}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          entry={item}
          categoryName={categoryNames.get(item.categoryId)}
          onDelete={deleteEntry}
          first={index === 0}
          last={index === section.data.length - 1}
        />
      )}
    />
  );
}
