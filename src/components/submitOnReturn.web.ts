import type { KeyboardEvent } from 'react';

// React Native Web submits a multiline field only if it may blur it too.
export function submitOnReturn(submit: (text: string) => void) {
  return {
    enterKeyHint: 'done',
    onKeyPress(event: KeyboardEvent<HTMLTextAreaElement>) {
      if (
        event.key !== 'Enter' ||
        event.shiftKey ||
        event.nativeEvent.isComposing
      )
        return;
      event.preventDefault();
      if (!event.repeat) submit(event.currentTarget.value);
    },
  };
}
