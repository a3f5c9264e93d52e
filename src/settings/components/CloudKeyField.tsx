import { View } from 'react-native';
import { LabelledField } from '@/components/LabelledField';
import { Pill } from '@/components/Pill';
import { TextButton } from '@/components/TextButton';
import { useTrailingState } from '@/lib/useTrailingState';
import { t } from '@/strings';
import { parseCloudKey } from '../domain/cloudKey';
import { useSaveCloudKey } from '../hooks/useSaveCloudKey';
import { useSettings } from '../hooks/useSettings';

export function CloudKeyField() {
  const { cloudKeyPresent } = useSettings();
  const { mutate: saveKey, isError } = useSaveCloudKey();
  const [typed, text] = useTrailingState('');
  const storeError = isError ? t.settings.keyFailed : null;
  const error =
    parseCloudKey(text) === null ? t.settings.keyInvalid : storeError;

  function change(nextText: string) {
    typed.setState(nextText);
    const key = parseCloudKey(nextText);
    if (key !== null) saveKey(key);
  }

  return (
    <>
      <LabelledField
        secureTextEntry
        variant="prose"
        label={t.settings.key}
        hint={t.settings.keyHint}
        error={error}
        placeholder={cloudKeyPresent ? '••••••••••••' : undefined}
        store={typed}
        textOf={(key) => key}
        onChangeText={change}
        accessory={
          cloudKeyPresent &&
          !error && (
            <View className="pr-3">
              <Pill
                tone="success"
                icon="checkmark"
                label={t.settings.keySaved}
              />
            </View>
          )
        }
      />
      {cloudKeyPresent && (
        <TextButton
          tone="danger"
          className="self-start"
          label={t.settings.keyRemove}
          onPress={() => change('')}
        />
      )}
    </>
  );
}
