import { useState } from 'react';
import { FlatList } from 'react-native';
import { useCategories } from '@/categories';
import { StatePanel } from '@/components/StatePanel';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import { arrangeHistory, type HistoryItem } from '../domain/arrangeHistory';
import { isUnsettled, type HistoryEvent } from '../domain/listEvents';
import { BatchHeader } from './BatchHeader';
import { DayLabel } from './DayLabel';
import { HistoryRow } from './HistoryRow';
import { UnknownNotice } from './UnknownNotice';

export function HistoryList({ events }: { events: HistoryEvent[] }) {
  const categories = useCategories();
  const [opened, setOpened] = useState(new Map<string, boolean>());
  const toggle = ({ key, isOpen }: { key: string; isOpen: boolean }) =>
    setOpened((before) => new Map(before).set(key, !isOpen));

  if (events.length === 0) {
    return (
      <StatePanel
        picture="time-outline"
        title={t.history.empty}
        body={t.history.emptyBody}
      />
    );
  }

  function renderItem({ item }: { item: HistoryItem }) {
    switch (item.kind) {
      case 'day':
        return <DayLabel startOfDay={item.startOfDay} />;
      case 'earlier':
        return (
          <TextButton
            repeatable
            aria-expanded={item.isOpen}
            className="mt-2.5 self-start"
            icon={item.isOpen ? 'chevron-down' : 'chevron-forward'}
            label={t.history.earlier}
            onPress={() => toggle(item)}
          />
        );
      case 'batch':
        return (
          <BatchHeader
            batch={item.batch}
            categories={categories}
            isOpen={item.isOpen}
            onToggle={() => toggle(item)}
          />
        );
      default:
        return (
          <HistoryRow
            line={item.line}
            categories={categories}
            isInBatch={item.kind === 'person'}
            first={item.first}
            last={item.last}
          />
        );
    }
  }

  return (
    <FlatList
      data={arrangeHistory(events, opened)}
      windowSize={5}
      contentContainerClassName="px-4 pb-4"
      ListHeaderComponent={events.some(isUnsettled) ? <UnknownNotice /> : null}
      renderItem={renderItem}
    />
  );
}
