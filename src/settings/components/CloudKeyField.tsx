import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  discardQuestion,
  useLeaveQuestion,
} from '@/components/dialog/useLeaveQuestion';
import { FieldInput } from '@/components/FieldInput';
import { LabelledField } from '@/components/LabelledField';
import { Pill } from '@/components/Pill';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import { useIsKeyRefused, useSaveCloudKey } from '../cloudKey';
import { parseCloudKey } from '../domain/settings';
import { useSettings } from '../hooks/useSettings';

/** The box shows in cloud mode only, but a kept key can be removed in any mode. */
export function CloudKeyField() {
  const { aiMode, cloudKeyPresent } = useSettings();
  const isRefused = useIsKeyRefused();
  const saveKey = useSaveCloudKey();
  const [text, setText] = useState('');
  const key = parseCloudKey(text);
  const hasBox = aiMode === 'cloud';
  const isReplacing = hasBox && cloudKeyPresent && !!key;
  const showsKeptKey = cloudKeyPresent && key === '';

  function store() {
    if (!key) return;
    saveKey(key, {
      onSuccess: () => setText((latest) => (latest === text ? '' : latest)),
    });
  }

  // A first key can do no harm, so leaving the box stores it.
  const storeIfFirst = () => !cloudKeyPresent && store();
  // A box that goes away, with the screen or with the mode, reports no blur.
  const onGone = useEffectEvent(storeIfFirst);
  useEffect(() => () => void onGone(), [aiMode]);
  useLeaveQuestion(isReplacing ? discardQuestion : null);

  function remove() {
    setText('');
    saveKey('');
  }

  const refusal = showsKeptKey && isRefused ? t.settings.keyRefused : null;
  return (
    <>
      {hasBox && (
        <LabelledField
          label={t.settings.key}
          hint={cloudKeyPresent ? t.settings.keyHint : t.settings.keyMissing}
          error={key === null ? t.settings.keyInvalid : refusal}
          accessory={
            showsKeptKey &&
            !isRefused && (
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
            onBlur={storeIfFirst}
            onSubmitEditing={storeIfFirst}
          />
        </LabelledField>
      )}
      {cloudKeyPresent && (
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <TextButton
            tone="danger"
            label={t.settings.keyRemove}
            onPress={remove}
          />
          {isReplacing && (
            <TextButton label={t.settings.keyReplace} onPress={store} />
          )}
        </View>
      )}
    </>
  );
}
