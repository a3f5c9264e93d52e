import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { t } from '@/strings';
import type { Preview } from '../createPreview';

export function PreviewShortcuts({ preview }: { preview: Preview }) {
  const offers = useStore(
    preview.store,
    ({ rows }) => rows.filter(({ reading }) => reading.offer).length,
  );
  if (offers === 0) return null;
  return (
    <Button
      look="outlined"
      icon="cut-outline"
      className="mb-2.5"
      label={t.batch.takeOffers(offers)}
      onPress={preview.takeAllOffers}
    />
  );
}
