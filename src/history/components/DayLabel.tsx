import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { languageTag, t } from '@/strings';

const DAY_MS = 86_400_000;
const dateFormat = new Intl.DateTimeFormat(languageTag, {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

const startOfToday = () => new Date().setHours(0, 0, 0, 0);

function nameDay(day: number | undefined, today: number): string {
  if (day === undefined) return t.history.noDate;
  // A change of clocks makes a day an hour longer or shorter.
  const daysAgo = Math.round((today - day) / DAY_MS);
  return (
    [t.history.today, t.history.yesterday][daysAgo] ?? dateFormat.format(day)
  );
}

export function DayLabel({ startOfDay }: { startOfDay?: number }) {
  // Moves on at midnight, and on a return to the app, as timers sleep while it is away.
  const today = useQuery({
    queryKey: ['today'],
    queryFn: startOfToday,
    initialData: startOfToday,
    refetchInterval: () => new Date().setHours(24, 0, 0, 0) - Date.now(),
  }).data;

  return (
    // Each card brings the space above it.
    <View className="-mb-2.5">
      <SectionLabel text={nameDay(startOfDay, today)} />
    </View>
  );
}
