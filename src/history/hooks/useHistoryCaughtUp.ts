import { useQuery } from '@tanstack/react-query';
import { catchUpHistory, inHistoryTurn } from '../catchUpHistory';

/** It catches up again on each return to the app, as contacts access may be back. */
export function useHistoryCaughtUp(): boolean {
  return !useQuery({
    queryKey: ['historyCaughtUp'],
    queryFn: () => inHistoryTurn(catchUpHistory).then(() => true),
  }).isPending;
}
