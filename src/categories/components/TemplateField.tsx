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
  findOtherBraces,
  hasPlaceholder,
  MAX_TEMPLATE_LENGTH,
} from '../domain/template';
import { TypedInput } from './TypedInput';

interface Props {
  inputRef: RefObject<TextInput | null>;
  template: string;
  error: string | null;
  onChange: (template: string) => void;
}

export function TemplateField({ inputRef, template, error, onChange }: Props) {
  const { placeholder } = t.editor;
  const otherBraces = findOtherBraces(template);
  const selection = useRef<{ start: number; end: number } | null>(null);
  const [insertion, setInsertion] = useState<{ end: number } | null>(null);

  useEffect(() => {
    if (!insertion) return;
    inputRef.current?.focus();
    selectRange(inputRef.current, insertion.end, insertion.end);
  }, [insertion, inputRef]);

  function insertPlaceholder() {
    const { start, end } = selection.current ?? {
      start: template.length,
      end: template.length,
    };
    onChange(template.slice(0, start) + placeholder + template.slice(end));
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
      <TypedInput
        ref={inputRef}
        field="template"
        testID="category-template"
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) =>
          (selection.current = nativeEvent.selection)
        }
        enterKeyHint="done"
      />
    </LabelledField>
  );
}
