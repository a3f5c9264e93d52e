import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '@/strings';
import { askUser, type Question } from './dialogStore';

export const discardQuestion: Question = {
  title: t.common.discardTitle,
  body: t.common.discardBody,
  confirmLabel: t.common.discard,
  cancelLabel: t.common.keepEditing,
  destructive: true,
};

/** While there is a question, every way of leaving the screen asks it first. */
export function useLeaveQuestion(question: Question | null): void {
  const navigation = useNavigation();
  usePreventRemove(question !== null, async ({ data }) => {
    if (question && (await askUser(question))) navigation.dispatch(data.action);
  });
}
