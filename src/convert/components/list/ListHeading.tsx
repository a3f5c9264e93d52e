import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GroupedRow } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';
import { useConversion, useConverter } from '../../converter';
import { chosenNames } from '../../domain/convertDraft';
import { suggestChoices, type PeopleList } from '../../domain/people';
import { describeLimit } from '../../listWords';

interface Props {
  list: PeopleList;
  onColumns: () => void;
}

export function ListHeading({ list, onColumns }: Props) {
  const { current, chooseRows } = useConverter();
  // Preview, which opens over this, has a button with the same id.
  const isShown = useIsFocused();
  const { strong, tint, border } = categoryColor(
    useConversion(({ category }) => category.colorIndex),
  );
  const choices = useConversion(({ draft }) => draft.choices);
  const selected = useConversion((state) => chosenNames(state).length);
  const suggestions = suggestChoices(list, choices).length;
  const isEmpty = list.people.length === 0;

  function takeSuggestions() {
    const { list, draft } = current();
    chooseRows(...suggestChoices(list, draft.choices));
  }

  return (
    <View className="gap-2.5 px-4 pt-2.5">
      {suggestions > 0 && (
        <Button
          testID={isShown ? 'use-suggestions' : undefined}
          look="outlined"
          icon="cut-outline"
          label={t.extraction.useAll(suggestions)}
          onPress={takeSuggestions}
        />
      )}
      <GroupedRow first last={isEmpty} edgeColor={border}>
        <View
          className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-3.5"
          style={!isEmpty && { backgroundColor: tint }}
        >
          {isEmpty ? (
            <Remark
              role="alert"
              icon="alert-circle"
              tone="danger"
              className="max-w-full py-3"
              text={describeLimit(list) ?? t.convert.noNames}
            />
          ) : (
            <AppText
              role="heading"
              aria-level={2}
              variant="eyebrow"
              style={{ color: strong }}
            >
              {t.convert.people(selected, list.people.length)}
            </AppText>
          )}
          {list.columns.length > 0 && (
            <Tappable
              testID="columns"
              className="flex-row items-center gap-1"
              onPress={onColumns}
            >
              <Icon name="options-outline" size={16} color={strong} />
              <AppText variant="control" style={{ color: strong }}>
                {t.convert.columns}
              </AppText>
            </Tappable>
          )}
        </View>
      </GroupedRow>
    </View>
  );
}
