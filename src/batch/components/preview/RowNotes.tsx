import { View } from 'react-native';
import { MAX_RESULT_LENGTH } from '@/categories/domain/formatName';
import { Remark } from '@/components/Remark';
import { AiStatus, NameChoices } from '@/extraction';
import type { Decision } from '@/extraction/domain/reading/decision';
import { t } from '@/strings';
import { withTitlesKept } from '../../domain/nameRow';
import type { Risk, RowStatus } from '../../domain/batchRow';

const RISKS: Record<Risk, string> = { ...t.extraction.risks, ...t.batch.risks };
const BLOCKERS = {
  ...t.batch.blockers,
  tooLong: t.batch.tooLong(MAX_RESULT_LENGTH),
};

interface Props {
  row: RowStatus;
  keepsTitles: boolean;
  onDecide: (decision: Decision | null) => void;
}

/** Why a row is held back, and the ways to settle it. */
export function RowNotes({ row, keepsTitles, onDecide }: Props) {
  const { reading, concern, blocker, ai } = row;
  const firstConcern = row.unmatched ? null : reading.concern;
  const risks: Risk[] = blocker ? [] : [...row.standingRisks];
  if (row.clashes) risks.push('clash');
  if (!firstConcern && !blocker && risks.length === 0 && ai === 'idle')
    return null;

  return (
    <View className="gap-1 pb-2 pl-3.5">
      {firstConcern && (
        <View className="-mb-1">
          <Remark
            icon={concern ? 'warning-outline' : 'checkmark'}
            tone={concern ? 'brass' : 'success'}
            text={concern ? RISKS[concern] : t.batch.decided}
          />
          <NameChoices
            reading={withTitlesKept(reading, keepsTitles)}
            decision={row.isEdited ? null : row.decision}
            onDecide={onDecide}
          />
        </View>
      )}
      {risks.map((risk) => (
        <Remark
          key={risk}
          icon="warning-outline"
          tone="brass"
          text={RISKS[risk]}
        />
      ))}
      {blocker && (
        <Remark
          tone={
            blocker === 'empty' || blocker === 'tooLong' ? 'danger' : 'inkSoft'
          }
          text={BLOCKERS[blocker]}
        />
      )}
      <AiStatus progress={ai} />
    </View>
  );
}
