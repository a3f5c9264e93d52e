import { useLayoutEffect, useState } from 'react';
import { useConverter } from '../converter';

/**
 * All that a key renders: bare text, with no Text around it. It subscribes by
 * itself, since `useStore` would add an effect to every key.
 */
export function ConvertedName() {
  const { live } = useConverter();
  const [name, setName] = useState(live.getState().name);
  useLayoutEffect(() => live.subscribe((state) => setName(state.name)), [live]);
  return name;
}
