import { memo } from 'react';
import { useStore } from 'zustand';
import { isIncluded } from '../../domain/inclusion';
import { PreviewCard, type PreviewRowProps } from './PreviewCard';

/** Hands the card all of a row but its new name, so typing renders it only if something else changes. */
export const PreviewRow = memo(function PreviewRow(props: PreviewRowProps) {
  const row = useStore(props.preview.store, ({ rows }) => rows[props.index]);
  if (!row) return null;
  const { typed, newName, ...status } = row;
  return <PreviewCard {...props} {...status} included={isIncluded(row)} />;
});
