import { useQuery } from '@tanstack/react-query';
import { Remark } from '@/components/Remark';
import { t } from '@/strings';
import { recordsOf } from '../../domain/writing/renameLog';
import { storedRenames } from '../storedRenames';

export function CutOffNotice() {
  const log = useQuery(storedRenames.query).data?.value;
  if (!log?.unfinished) return null;
  const { groupId, total } = log.unfinished;
  // A batch that is still running has a record for every row.
  const done = recordsOf(log, groupId).length;
  if (total === 1 || done === total) return null;

  return (
    <Remark
      icon="information-circle-outline"
      tone="ink"
      text={t.undo.cutOff(done, total)}
      className="mx-4 mt-3 rounded-field border border-brassEdge bg-brassTint px-3 py-2.5"
    />
  );
}
