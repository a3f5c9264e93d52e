import { View } from 'react-native';
import { isResultTooLong } from '@/categories/domain/formatName';
import { Button } from '@/components/Button';
import { t } from '@/strings';
import { useConversion } from '../hooks/useConverter';
import { useCopyPeople } from '../hooks/useCopyPeople';
import { useSaveToContact } from '../hooks/useSaveToContact';

export function ResultActions() {
  const canCopy = useConversion(({ people }) => people.length > 0);
  const canSave = useConversion(
    ({ single }, { pick }) =>
      !!pick && !!single?.result && !isResultTooLong(single.result),
  );
  const copy = useCopyPeople();
  const save = useSaveToContact();

  return (
    <View className="flex-row gap-2 pt-2.5">
      <Button
        testID="copy"
        className="flex-1"
        icon="copy-outline"
        label={t.convert.copy}
        disabled={!canCopy}
        onPress={copy}
      />
      <Button
        testID="save"
        className="flex-1"
        look="outlined"
        icon="person-add-outline"
        label={t.common.save}
        disabled={!canSave}
        onPress={save}
      />
    </View>
  );
}
