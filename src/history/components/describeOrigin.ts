import type { Category } from '@/categories';
import { categoryPalette, theme } from '@/design-system';
import { languageTag, t } from '@/strings';
import type { Origin } from '../domain/listEvents';

const timeFormat = new Intl.DateTimeFormat(languageTag, {
  hour: 'numeric',
  minute: '2-digit',
});
const NO_COLOR = {
  strong: theme.inkMuted,
  tint: theme.well,
  border: theme.rule,
};

export const NO_BREAK_SPACE = '\u00A0';
export const SEPARATOR = ' · ';

/** An old undo record has no origin, and so no category or time to show. */
export function describeOrigin(
  origin: Origin | undefined,
  categories: readonly Category[],
) {
  if (!origin) return { color: NO_COLOR };
  const time = timeFormat
    .format(new Date(origin.createdAt))
    .replace(' ', NO_BREAK_SPACE);
  if (origin.noLabel) return { color: NO_COLOR, name: t.history.noLabel, time };
  const category = categories.find(({ id }) => id === origin.categoryId);
  return {
    color: categoryPalette[origin.categoryColorIndex] ?? NO_COLOR,
    name: category?.name ?? t.history.deletedCategory,
    time,
  };
}
