import { useRef } from 'react';
import { ScrollView, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { LabelledField } from '@/components/LabelledField';
import { StickyFooter } from '@/components/StickyFooter';
import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import { t } from '@/strings';
import { MAX_CATEGORY_NAME_LENGTH } from '../domain/categoryDraft';
import type { Category } from '../domain/category';
import { useCategoryForm } from '../hooks/useCategoryForm';
import { ColorPicker } from './ColorPicker';
import { SamplePanel } from './SamplePanel';
import { TemplateField } from './TemplateField';

interface Props {
  existing?: Category;
  onSaved: () => void;
}

export function CategoryForm({ existing, onSaved }: Props) {
  const form = useCategoryForm(existing, onSaved);
  const { typed, draft, errorOf, submit } = form;
  const templateInput = useRef<TextInput>(null);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 py-3"
      >
        <SamplePanel template={draft.template} colorIndex={draft.colorIndex} />
        <LabelledField
          testID="category-name"
          label={t.editor.name}
          placeholder={t.editor.namePlaceholder}
          counter={`${countCharacters(cleanText(draft.name))}/${MAX_CATEGORY_NAME_LENGTH}`}
          error={errorOf('name')}
          store={typed}
          textOf={({ name }) => name}
          onChangeText={(name) => typed.setState({ name })}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => templateInput.current?.focus()}
        />
        <TemplateField inputRef={templateInput} form={form} />
        <ColorPicker
          selected={draft.colorIndex}
          onSelect={(colorIndex) => typed.setState({ colorIndex })}
        />
      </ScrollView>
      <StickyFooter>
        <Button
          testID="category-save"
          className="flex-1"
          label={t.common.save}
          onPress={submit}
        />
      </StickyFooter>
    </>
  );
}
