import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FieldInput } from './FieldInput';
import type { StoreInputProps } from './StoreInput';

// With the default, 'auto', the time that Chromium takes for a paste grows faster than its lines.
const DIRECTION = { dir: 'ltr' };

// Given a `value`, React would rewrite the text area's contents on every key.
export function StoreInput<State>(props: StoreInputProps<State>) {
  const { ref, store, textOf, ...rest } = props;
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
  );

  useLayoutEffect(() => {
    const area = input.current;
    function show(state: State) {
      const text = textOf(state);
      if (area && area.value !== text) area.value = text;
    }
    show(store.getState());
    return store.subscribe(show);
  }, [store, textOf]);

  return <FieldInput ref={input} {...DIRECTION} {...rest} />;
}
