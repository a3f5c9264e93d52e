import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { StoreApi } from 'zustand';
import { LabelledField } from '@/components/LabelledField';
import { Pill } from '@/components/Pill';
import { selectRange } from '@/components/selectRange';
import { StoreInput } from '@/components/StoreInput';
import { Tappable } from '@/components/Tappable';
import { countCharacters } from '@/lib/domain/cleanText';
import { t } from '@/strings';
import { textsOf, type TypedCategory } from '../domain/categoryDraft';
import {
  cleanTemplate,
  findOtherBraces,
  hasPlaceholder,
  MAX_TEMPLATE_LENGTH,
} from '../domain/template';

interface Props {
  inputRef: RefObject<TextInput | null>;
  typed: StoreApi<TypedCategory>;
  /** May be a key behind what is typed. */
  template: string;
  error: string | null;
}

export function TemplateField({ inputRef, typed, template, error }: Props) {
  const { placeholder } = t.editor;
  const otherBraces = findOtherBraces(template);
  const selection = useRef<{ start: number; end: number } | null>(null);
  const [insertion, setInsertion] = useState<{ end: number } | null>(null);
  const change = (text: string) => typed.setState({ template: text });

  useEffect(() => {
    if (!insertion) return;
    inputRef.current?.focus();
    selectRange(inputRef.current, insertion.end, insertion.end);
  }, [insertion, inputRef]);

  function insertPlaceholder() {
    const text = textsOf(typed.getState()).template;
    const { start = text.length, end = text.length } = selection.current ?? {};
    change(text.slice(0, start) + placeholder + text.slice(end));
    setInsertion({ end: start + placeholder.length });
  }

  return (
    <LabelledField
      label={t.editor.template}
      counter={`${countCharacters(cleanTemplate(template))}/${MAX_TEMPLATE_LENGTH}`}
      hint={
        otherBraces ? t.editor.onlyText(otherBraces) : t.editor.templateHint
      }
      error={error}
      accessory={
        !hasPlaceholder(template) && (
          <Tappable
            aria-label={t.editor.insert}
            className="justify-center pr-2"
            onPress={insertPlaceholder}
          >
            <Pill tone="brass" icon="add" label={placeholder} />
          </Tappable>
        )
      }
    >
      <StoreInput
        ref={inputRef}
        testID="category-template"
        aria-label={t.editor.template}
        store={typed}
        textOf={(now) => textsOf(now).template}
        onChangeText={change}
        onSelectionChange={({ nativeEvent }) =>
          (selection.current = nativeEvent.selection)
        }
        enterKeyHint="done"
      />
    </LabelledField>
  );
}
