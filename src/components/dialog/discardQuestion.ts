import { t } from '@/strings';
import type { Question } from './dialogStore';

export const discardQuestion: Question = {
  title: t.common.discardTitle,
  body: t.common.discardBody,
  confirmLabel: t.common.discard,
  cancelLabel: t.common.keepEditing,
  destructive: true,
};
