import { ScrollView, View } from 'react-native';
import { t } from '@/strings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';
import { answerDialog, useDialogStore } from './dialogStore';

export function DialogHost() {
  const question = useDialogStore((state) => state.open?.question);
  if (!question) return null;
  const {
    title,
    body,
    icon,
    details,
    alternative,
    cancelLabel = t.common.cancel,
  } = question;

  return (
    <Sheet label={title} onClose={() => answerDialog(false)}>
      <ScrollView contentContainerClassName="gap-2 px-5 pb-4 pt-2">
        <View className="items-center gap-2 pb-3">
          {icon && <IconTile name={icon} />}
          <AppText
            role="heading"
            aria-level={2}
            variant="headline"
            className="max-w-full text-center"
          >
            {title}
          </AppText>
          <AppText
            variant="prose"
            tone="inkSoft"
            className="max-w-full text-center"
          >
            {body}
          </AppText>
        </View>
        {details?.map((detail, index) => (
          <View key={index} className="rounded-field bg-well px-3.5 py-2">
            <AppText selectable variant="rowTitle">
              {detail.title}
            </AppText>
            <AppText variant="note" tone="inkSoft">
              {detail.note}
            </AppText>
          </View>
        ))}
        <Button
          testID="confirm"
          look={question.destructive ? 'danger' : 'solid'}
          label={question.confirmLabel}
          onPress={() => answerDialog(true)}
        />
        {alternative && (
          <Button
            look="outlined"
            label={alternative.label}
            onPress={() => {
              answerDialog(false);
              alternative.onPress();
            }}
          />
        )}
        {cancelLabel && (
          <TextButton
            tone="inkSoft"
            label={cancelLabel}
            onPress={() => answerDialog(false)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
