import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StickyFooter } from '@/components/StickyFooter';
import { Tappable } from '@/components/Tappable';
import type { ContactSummary } from '@/contacts';
import { t } from '@/strings';
import { MAX_BATCH_SIZE } from '../../domain/selection';
import type { TickedContacts } from '../../types';

interface Props extends TickedContacts {
  isReview: boolean;
  onReview: (ticked: readonly ContactSummary[] | null) => void;
  onPreview: (batch: TickedContacts) => void;
}

export const SelectionFooter = memo(function SelectionFooter({
  contacts,
  ticked,
  isReview,
  onReview,
  onPreview,
}: Props) {
  const canToggle = isReview || ticked.length > 0;
  const toggleLabel = isReview ? t.batch.showEveryone : t.batch.showSelected;
  return (
    <StickyFooter>
      <Tappable
        aria-live="polite"
        className="max-w-full grow justify-center"
        disabled={!canToggle}
        onPress={() => onReview(isReview ? null : ticked)}
      >
        <AppText variant="rowTitle">{t.batch.selected(ticked.length)}</AppText>
        <AppText variant="note" tone={canToggle ? 'brass' : 'inkMuted'}>
          {canToggle ? toggleLabel : t.batch.upTo(MAX_BATCH_SIZE)}
        </AppText>
      </Tappable>
      <Button
        testID="preview"
        className="min-w-36 grow"
        label={t.batch.preview}
        disabled={ticked.length === 0}
        onPress={() => onPreview({ contacts, ticked })}
      />
    </StickyFooter>
  );
});
