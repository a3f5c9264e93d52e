import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTemplates } from '@/categories';
import { contactListQuery } from '@/contacts';
import { useNameAssistant } from '@/extraction';
import { createPreview, type Preview } from '../createPreview';

/** Built once, from the list that the contacts were selected in. */
export function usePreview(
  template: string,
  contactIds: readonly string[],
): Preview {
  const client = useQueryClient();
  const templates = useTemplates();
  const startAssistant = useNameAssistant();
  const [preview] = useState(() =>
    createPreview({
      contacts: client.getQueryData(contactListQuery.queryKey)?.contacts ?? [],
      selectedIds: new Set(contactIds),
      template,
      templates: templates.contact,
      assistant: startAssistant(),
    }),
  );

  useEffect(() => {
    const onLeave = new AbortController();
    void preview.fillInAnswers(onLeave.signal);
    return () => onLeave.abort();
  }, [preview]);

  return preview;
}
