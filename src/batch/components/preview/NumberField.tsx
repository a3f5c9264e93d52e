import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { FieldInput, type FieldInputProps } from '@/components/FieldInput';
import { Remark } from '@/components/Remark';
import { NameChoice } from '@/extraction';
import { t } from '@/strings';
import type { RowStatus } from '../../domain/batchRow';

/** For a listed person whose number is missing or incomplete. It is a pill until it is wanted. */
export function NumberField({
  row: { phone, reading, hasTypedNumber },
  ...input
}: FieldInputProps & { row: RowStatus }) {
  const [isWanted, setIsWanted] = useState(false);
  const [firstText] = useState(phone?.text);
  if (!isWanted && !hasTypedNumber)
    return (
      <NameChoice
        label={phone ? t.batch.completeNumber : t.batch.enterNumber}
        onPress={() => setIsWanted(true)}
      />
    );

  return (
    <View className="w-full gap-1 py-1.5">
      <FieldFrame>
        <FieldInput
          testID="number-field"
          variant="prose"
          inputMode="tel"
          enterKeyHint="done"
          autoFocus={isWanted}
          aria-label={t.batch.numberFor(reading.whole)}
          placeholder={t.batch.number}
          defaultValue={firstText}
          {...input}
        />
      </FieldFrame>
      {!phone?.isComplete && <Remark text={t.batch.numberHint} />}
    </View>
  );
}
