import { useRef } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { LabelledField } from '@/components/LabelledField';
import { StickyFooter } from '@/components/StickyFooter';
import { StoreInput } from '@/components/StoreInput';
import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import { t } from '@/strings';
import { MAX_CATEGORY_NAME_LENGTH } from '../domain/categoryDraft';
import {
  useCategoryForm,
  type CategoryFormOptions,
} from '../hooks/useCategoryForm';
import { ColorPicker } from './ColorPicker';
import { SamplePanel } from './SamplePanel';
import { ShapePicker } from './ShapePicker';
import { TemplateField } from './TemplateField';

export function CategoryForm(options: CategoryFormOptions) {
  const { typed, draft, shape, setColorIndex, errorOf, submit } =
    useCategoryForm(options);
  const { name, template, colorIndex } = draft;
  const templateInput = useRef<TextInput>(null);
  const page = useRef<ScrollView>(null);
  const fieldTops = useRef({ name: 0, template: 0 });

  function saveOrShowFault() {
    const faulty = submit();
    if (faulty) page.current?.scrollTo({ y: fieldTops.current[faulty] });
  }

  return (
    <>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 py-3"
      >
        <SamplePanel template={template} colorIndex={colorIndex} />
        <View
          onLayout={({ nativeEvent }) =>
            (fieldTops.current.name = nativeEvent.layout.y)
          }
        >
          <LabelledField
            label={t.editor.name}
            counter={`${countCharacters(cleanText(name))}/${MAX_CATEGORY_NAME_LENGTH}`}
            error={errorOf('name')}
          >
            <StoreInput
              testID="category-name"
              aria-label={t.editor.name}
              store={typed}
              textOf={(now) => now.name}
              autoFocus={!options.existing}
              placeholder={shape && t.editor.namePlaceholder(shape.example)}
              onChangeText={(text) => typed.setState({ name: text })}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => templateInput.current?.focus()}
            />
          </LabelledField>
        </View>
        <View
          onLayout={({ nativeEvent }) =>
            (fieldTops.current.template = nativeEvent.layout.y)
          }
        >
          <TemplateField
            inputRef={templateInput}
            typed={typed}
            template={template}
            error={errorOf('template')}
          />
        </View>
        <ShapePicker
          selected={shape}
          onSelect={(chosen) => typed.setState({ template: chosen })}
        />
        <ColorPicker selected={colorIndex} onSelect={setColorIndex} />
      </ScrollView>
      <StickyFooter>
        <Button
          testID="category-save"
          className="flex-1"
          label={t.common.save}
          onPress={saveOrShowFault}
        />
      </StickyFooter>
    </>
  );
}
