import { useConversion } from '../converter';

/** Bare text, so a keystroke changes one string and renders no Text around it. */
export function ConvertedName() {
  return useConversion(({ single }) => single?.name);
}
