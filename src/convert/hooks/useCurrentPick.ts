import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StoreApi } from 'zustand';
import { onContactsWritten, refreshContact } from '@/contacts';
import { withContact, type Draft } from '../domain/draft';

export async function refreshPick(drafts: StoreApi<Draft>): Promise<void> {
  const was = drafts.getState().pick?.contact;
  const now = was && (await refreshContact(was));
  if (now) drafts.setState((draft) => withContact(draft, was, now));
}

/** Reads the picked contact again after the app has written, and on each return to the app. */
export function useCurrentPick(drafts: StoreApi<Draft>): void {
  useEffect(() => onContactsWritten(() => refreshPick(drafts)), [drafts]);
  useEffect(() => focusManager.subscribe(() => refreshPick(drafts)), [drafts]);
}
