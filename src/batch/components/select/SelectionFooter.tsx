import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import {
  discardQuestion,
  useLeaveQuestion,
} from '@/components/dialog/useLeaveQuestion';
import { StickyFooter } from '@/components/StickyFooter';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { MAX_BATCH_SIZE, type Selection } from '../../hooks/useSelection';

const LEAVE_QUESTION = { ...discardQuestion, body: t.batch.dropSelectionBody };

interface Props {
  selection: Selection;
  isReview: boolean;
  onToggleReview: () => void;
  onPreview: () => void;
}

export function SelectionFooter({
  selection,
  isReview,
  onToggleReview,
  onPreview,
}: Props) {
  const count = useStore(selection.store, ({ ids }) => ids.size);
  // A batch that is applied takes this screen away from underneath it.
  const isFocused = useIsFocused();
  // Guarding the screen renders the navigator, which the first tap need not wait for.
  const isGuarded = useDeferredValue(count > 0);
  useLeaveQuestion(isFocused && isGuarded ? LEAVE_QUESTION : null);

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
