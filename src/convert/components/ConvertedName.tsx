import { useLayoutEffect, useState } from 'react';
import { nameOf, useConverter } from '../converter';

/**
 * All that a key renders: bare text, with no Text around it. It subscribes by
 * itself, since `useConversion` would add an effect to every key.
 */
export function ConvertedName() {
  const { store } = useConverter();
  const [name, setName] = useState(nameOf(store.getState()));
  useLayoutEffect(
    () => store.subscribe((state) => setName(nameOf(state))),
    [store],
  );
  return name;
}
