import { useQuery } from '@tanstack/react-query';

const startOfToday = () => new Date().setHours(0, 0, 0, 0);

/** Moves on at midnight, and on a return to the app, as timers sleep while it is away. */
export function useToday(): Date {
  const { data } = useQuery({
    queryKey: ['today'],
    queryFn: startOfToday,
    initialData: startOfToday,
    refetchInterval: () => new Date().setHours(24, 0, 0, 0) - Date.now(),
  });
  return new Date(data);
}
