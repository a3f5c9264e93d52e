import { useConversion } from '../hooks/useConverter';

/** Bare text, so a keystroke changes one string and renders no Text around it. */
export function ConvertedName() {
  return useConversion(({ people }) => people[0]?.name);
}
