import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askUser, type Question } from './dialogStore';

/** While there is a question, every way of leaving the screen asks it first. */
export function useLeaveQuestion(question: Question | null): void {
  const navigation = useNavigation();
  usePreventRemove(question !== null, async ({ data }) => {
    if (question && (await askUser(question))) navigation.dispatch(data.action);
  });
}
