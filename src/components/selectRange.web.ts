export function selectRange(
  input: HTMLInputElement | null,
  start: number,
  end: number,
): void {
  input?.setSelectionRange(start, end);
}
