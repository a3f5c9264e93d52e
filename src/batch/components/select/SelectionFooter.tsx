import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StickyFooter } from '@/components/StickyFooter';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { MAX_BATCH_SIZE } from '../../domain/selection';

interface Props {
  count: number;
  isReview: boolean;
  onToggleReview: () => void;
  onPreview: () => void;
}

export function SelectionFooter({
  count,
  isReview,
  onToggleReview,
  onPreview,
}: Props) {
  const canToggle = isReview || count > 0;
  const toggleLabel = isReview ? t.batch.showEveryone : t.batch.showSelected;
  return (
    <StickyFooter>
      <Tappable
        aria-live="polite"
        className="max-w-full grow justify-center"
        disabled={!canToggle}
        onPress={onToggleReview}
      >
        <AppText variant="rowTitle">{t.batch.selected(count)}</AppText>
        <AppText variant="note" tone={canToggle ? 'brass' : 'inkMuted'}>
          {canToggle ? toggleLabel : t.batch.upTo(MAX_BATCH_SIZE)}
        </AppText>
      </Tappable>
      <Button
        testID="preview"
        className="min-w-36 grow"
        label={t.batch.preview}
        disabled={count === 0}
        onPress={onPreview}
      />
    </StickyFooter>
  );
}
