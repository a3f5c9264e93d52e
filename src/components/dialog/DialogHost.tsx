import { View } from 'react-native';
import { t } from '@/strings';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';
import { DialogText } from './DialogText';
import {
  answerDialog,
  setDialogPresented,
  useDialogStore,
} from './dialogStore';

export function DialogHost() {
  const dialog = useDialogStore(({ queue }) => queue[0]);
  if (!dialog) return null;
  const { id, question, reply } = dialog;
  const { alternatives, cancelLabel = t.common.cancel } = question;

  return (
    <Sheet
      // A Modal that iOS refused to present never tries again, so each question gets its own.
      key={id}
      title={question.title}
      hasHeading={false}
      visible={!reply}
      onShow={() => setDialogPresented(true)}
      onDismiss={() => setDialogPresented(false)}
      onClose={() => answerDialog('cancel')}
    >
      <DialogText question={question} />
      <View className="gap-2 px-5 pb-4 pt-2">
        <Button
          testID="confirm"
          look={question.destructive ? 'danger' : 'solid'}
          label={question.confirmLabel}
          onPress={() => answerDialog('confirm')}
        />
        {alternatives?.map((alternative) => (
          <Button
            key={alternative.label}
            look="outlined"
            label={alternative.label}
            onPress={() => answerDialog(alternative)}
          />
        ))}
        {cancelLabel && (
          <TextButton
            tone="inkSoft"
            label={cancelLabel}
            onPress={() => answerDialog('cancel')}
          />
        )}
      </View>
    </Sheet>
  );
}
