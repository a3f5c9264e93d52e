import { useEffect, useRef, type RefObject } from 'react';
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

interface Props {
  inputRef: RefObject<TextInput | null>;
  template: string;
  error: string | null;
  onChange: (template: string) => void;
}

export function TemplateField({ inputRef, template, error, onChange }: Props) {
  const selection = useRef<{ start: number; end: number } | null>(null);
  const cursorAfterInsert = useRef<number | null>(null);
  const cleaned = cleanTemplate(template);

  useEffect(() => {
    const cursor = cursorAfterInsert.current;
    if (cursor === null) return;
    cursorAfterInsert.current = null;
    inputRef.current?.focus();
    selectRange(inputRef.current, cursor, cursor);
  }, [template, inputRef]);

  function insertPlaceholder() {
    const { start, end } = selection.current ?? {
      start: template.length,
      end: template.length,
    };
    cursorAfterInsert.current = start + PLACEHOLDER.length;
    onChange(template.slice(0, start) + PLACEHOLDER + template.slice(end));
  }

  return (
    <LabelledField
      ref={inputRef}
      testID="category-template"
      label={t.editor.template}
      counter={`${countCharacters(cleaned)}/${MAX_TEMPLATE_LENGTH}`}
      hint={t.editor.templateHint}
      error={error}
      value={template}
      onChangeText={onChange}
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
