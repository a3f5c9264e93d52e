import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { LabelledField } from '@/components/LabelledField';
import { Pill } from '@/components/Pill';
import { selectRange } from '@/components/selectRange';
import { Tappable } from '@/components/Tappable';
import { countCharacters } from '@/lib/domain/cleanText';
import { t } from '@/strings';
import {
  cleanTemplate,
  MAX_TEMPLATE_LENGTH,
  PLACEHOLDER,
} from '../domain/template';
import type { CategoryFormState } from '../hooks/useCategoryForm';

interface Props {
  inputRef: RefObject<TextInput | null>;
  form: CategoryFormState;
}

export function TemplateField({ inputRef, form }: Props) {
  const { typed, draft, errorOf } = form;
  const selection = useRef<{ start: number; end: number } | null>(null);
  const [insertion, setInsertion] = useState<{ end: number } | null>(null);
  const cleaned = cleanTemplate(draft.template);

  useEffect(() => {
    if (!insertion) return;
    inputRef.current?.focus();
    selectRange(inputRef.current, insertion.end, insertion.end);
  }, [insertion, inputRef]);

  function insertPlaceholder() {
    const { template } = typed.getState();
    const { start, end } = selection.current ?? {
      start: template.length,
      end: template.length,
    };
    typed.setState({
      template: template.slice(0, start) + PLACEHOLDER + template.slice(end),
    });
    setInsertion({ end: start + PLACEHOLDER.length });
  }

  return (
    <LabelledField
      ref={inputRef}
      testID="category-template"
      label={t.editor.template}
      counter={`${countCharacters(cleaned)}/${MAX_TEMPLATE_LENGTH}`}
      hint={t.editor.templateHint}
      error={errorOf('template')}
      store={typed}
      textOf={({ template }) => template}
      onChangeText={(template) => typed.setState({ template })}
      onSelectionChange={({ nativeEvent }) =>
        (selection.current = nativeEvent.selection)
      }
      enterKeyHint="done"
      accessory={
        !cleaned.includes(PLACEHOLDER) && (
          <Tappable
            aria-label={t.editor.insert}
            className="justify-center pr-2"
            onPress={insertPlaceholder}
          >
            <Pill tone="brass" icon="add" label={PLACEHOLDER} />
          </Tappable>
        )
      }
    />
  );
}
