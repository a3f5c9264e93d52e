import { useEffect, useState } from 'react';
import { useTemplates } from '@/categories';
import { useNameAssistant } from '@/extraction';
import { deviceRegion } from '@/lib/deviceRegion';
import { createPreview, type Preview } from '../createPreview';
import { contactSource } from '../domain/contactSource';
import { listSources } from '../domain/matching/listSources';
import type { BatchPeople } from '../types';

/** Built once. A later target reaches it through `retarget`. */
export function usePreview(batch: BatchPeople, template: string): Preview {
  const templates = useTemplates();
  const [assistant] = useState(useNameAssistant());
  const [preview] = useState(() =>
    createPreview({
      contacts: batch.contacts,
      template,
      sources:
        'ticked' in batch
          ? batch.ticked.map((contact) =>
              contactSource(contact, templates, assistant !== null),
            )
          : listSources(batch.people, {
              contacts: batch.contacts,
              templates,
              region: deviceRegion(),
            }),
    }),
  );

  useEffect(() => {
    if (!assistant) return;
    const onLeave = new AbortController();
    void preview.fillInAnswers(assistant, onLeave.signal);
    return () => onLeave.abort();
  }, [preview, assistant]);

  return preview;
}
