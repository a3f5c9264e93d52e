import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { FieldInput } from '@/components/FieldInput';
import { LabelledField } from '@/components/LabelledField';
import { Pill } from '@/components/Pill';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import { parseCloudKey } from '../domain/cloudKey';
import { useSaveCloudKey } from '../hooks/useSaveCloudKey';
import { useSettings } from '../hooks/useSettings';

/** The box shows in cloud mode only, but a kept key can be removed in any mode. */
export function CloudKeyField() {
  const { aiMode, cloudKeyPresent } = useSettings();
  const saveKey = useSaveCloudKey();
  const [text, setText] = useState('');
  const key = parseCloudKey(text);

  function finish() {
    if (!key) return;
    saveKey(key, {
      onSuccess: () => setText((latest) => (latest === text ? '' : latest)),
    });
  }

  function remove() {
    setText('');
    saveKey('');
  }

  // A box that goes away, with the screen or with the mode, reports no blur.
  const finishOnLeaving = useEffectEvent(finish);
  useEffect(() => () => finishOnLeaving(), [aiMode]);

  return (
    <>
      {aiMode === 'cloud' && (
        <LabelledField
          label={t.settings.key}
          hint={t.settings.keyHint}
          error={key === null ? t.settings.keyInvalid : null}
          accessory={
            cloudKeyPresent &&
            key === '' && (
              <View className="pr-3">
                <Pill
                  tone="success"
                  icon="checkmark"
                  label={t.settings.keySaved}
                />
              </View>
            )
          }
        >
          <FieldInput
            secureTextEntry
            variant="prose"
            aria-label={t.settings.key}
            placeholder={cloudKeyPresent ? '••••••••••••' : undefined}
            enterKeyHint="done"
            value={text}
            onChangeText={setText}
            onBlur={finish}
            onSubmitEditing={finish}
          />
        </LabelledField>
      )}
      {cloudKeyPresent && (
        <TextButton
          tone="danger"
          className="self-start"
          label={t.settings.keyRemove}
          onPress={remove}
        />
      )}
    </>
  );
}
