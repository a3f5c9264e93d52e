import type { TextInput } from 'react-native';

/** Selects once. The `selection` prop would keep steering the cursor during composition. */
export function selectRange(
  input: TextInput | null,
  start: number,
  end: number,
): void {
  input?.setSelection(start, end);
}
