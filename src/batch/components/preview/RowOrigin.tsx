import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { NumberEnding } from '@/contacts';
import { MethodBadge, OriginalName } from '@/extraction';
import { t } from '@/strings';
import { describeMatch, describeOrigin } from '../../describeRow';
import type { RowStatus } from '../../domain/batchRow';

const NAME_BOX =
  'min-h-11 shrink grow basis-32 flex-row items-center gap-1 py-2 web:!basis-[8rem]';

interface Props {
  row: RowStatus;
  namesakeId?: string;
  isOpen: boolean;
  /** Shows or hides the row's own pieces, if it has any. */
  onPress?: () => void;
}

/** Whom a row is about, with all that comes off their name struck out. */
export function RowOrigin({ row, namesakeId, isOpen, onPress }: Props) {
  const found = describeMatch(row);
  const line = <OriginalName {...describeOrigin(row, found)} />;
  return (
    <View className="-mb-2 flex-row flex-wrap items-center gap-x-2">
      {onPress ? (
        <Tappable
          testID="old-name"
          aria-expanded={isOpen}
          accessibilityHint={t.batch.showPieces}
          className={NAME_BOX}
          onPress={onPress}
        >
          {line}
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            tone="outline"
          />
        </Tappable>
      ) : (
        // Room for the chevron, which a choice may bring.
        <View className={clsx(NAME_BOX, 'pr-4.5')}>{line}</View>
      )}
      {!found && !!namesakeId && <NumberEnding contactId={namesakeId} />}
      {!found && <MethodBadge method={row.method} />}
    </View>
  );
}
