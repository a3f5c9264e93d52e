import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { FormattedName } from '@/categories';
import {
  formatName,
  isResultTooLong,
  MAX_RESULT_LENGTH,
} from '@/categories/domain/formatName';
import { Checkbox } from '@/components/Checkbox';
import { GroupedRow } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { categoryColor } from '@/design-system';
import { NameChoices, OriginalName } from '@/extraction';
import { t } from '@/strings';
import { useConversion, useConverter } from '../../converter';
import type { RowChoice } from '../../domain/listChoices';
import { decidePerson, type ReadPerson } from '../../domain/people';
import { excerpt } from '../../listWords';

interface Props {
  person: ReadPerson;
  last: boolean;
}

export const ListRow = memo(function ListRow({ person, last }: Props) {
  const { key, reading, phone, guess, line } = person;
  const { chooseRows, copyNames } = useConverter();
  const { template, colorIndex } = useConversion(({ category }) => category);
  const choice = useConversion(({ draft }) => draft.choices?.rows.get(key));
  const { isSelected, decision, name, fullName } = decidePerson(person, choice);
  const result = formatName(template, fullName);
  const choose = (change: RowChoice) => chooseRows([key, change]);

  async function copy() {
    if (await copyNames([fullName])) choose({ copied: result });
  }

  return (
    <GroupedRow
      first={false}
      last={last}
      edgeColor={categoryColor(colorIndex).border}
    >
      <View className={clsx('flex-row flex-wrap', !isSelected && 'bg-well')}>
        <Tappable
          repeatable
          testID="list-check"
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          className="justify-center px-3.5"
          onPress={() => choose({ isSelected: !isSelected })}
        >
          <Checkbox checked={isSelected} />
        </Tappable>
        <Tappable
          repeatable
          testID="list-row"
          accessibilityHint={t.convert.copy}
          className="min-h-13 flex-1 flex-row items-center gap-2 py-2 pr-3.5"
          onPress={copy}
        >
          <View className="flex-1">
            <FormattedName
              variant="rowTitle"
              template={template}
              colorIndex={colorIndex}
              name={fullName}
            />
            {name !== reading.original && (
              <OriginalName original={reading.original} name={name} />
            )}
            {guess && !isSelected ? (
              <Remark text={`${t.convert.guesses[guess]} “${excerpt(line)}”`} />
            ) : (
              phone && <Remark text={phone.shown} />
            )}
            {isResultTooLong(result) && (
              <Remark
                tone="danger"
                text={t.common.tooLong(MAX_RESULT_LENGTH)}
              />
            )}
          </View>
          {choice?.copied === result ? (
            <View role="img" aria-label={t.clipboard.copied}>
              <Icon name="checkmark-circle" tone="success" />
            </View>
          ) : (
            <Icon name="copy-outline" />
          )}
        </Tappable>
        {reading.concern && (
          <View className="-mt-1.5 w-full pb-1 pl-12.5 pr-2">
            <NameChoices
              reading={reading}
              decision={decision}
              onDecide={(decision) => choose({ decision, isSelected: true })}
            />
          </View>
        )}
      </View>
    </GroupedRow>
  );
});
