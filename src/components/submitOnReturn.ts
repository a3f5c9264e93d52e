import type { TextInputProps } from 'react-native';

/** Makes Return submit a multiline field, which keeps its focus and gets no line break. */
export function submitOnReturn(
  submit: (text?: string) => void,
): TextInputProps {
  return {
    enterKeyHint: 'done',
    submitBehavior: 'submit',
    onSubmitEditing: (event) => submit(event?.nativeEvent.text),
  };
}
