import { View } from 'react-native';
import { Button } from '@/components/Button';
import { t } from '@/strings';
import { useConversion } from '../hooks/useConverter';
import { useCopyResult } from '../hooks/useCopyResult';
import { useSaveToContact } from '../hooks/useSaveToContact';

export function ResultActions() {
  const canCopy = useConversion(({ result }) => result !== '');
  const canSave = useConversion(
    ({ result, problem }, { pick }) =>
      result !== '' && !problem && pick !== null,
  );
  const copy = useCopyResult();
  const save = useSaveToContact();

  return (
    <View className="flex-row gap-2 pt-2.5">
      <Button
        repeatable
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
