import type { Question } from '@/components/dialog/dialogStore';
import { discardQuestion } from '@/components/dialog/discardQuestion';
import { t } from '@/strings';

export const dropChoicesQuestion: Question = {
  ...discardQuestion,
  body: t.batch.dropChoicesBody,
};

export const stopQuestion: Question = {
  title: t.batch.leaveTitle,
  body: t.batch.leaveBody,
  confirmLabel: t.batch.leave,
  cancelLabel: t.batch.stay,
  destructive: true,
};
