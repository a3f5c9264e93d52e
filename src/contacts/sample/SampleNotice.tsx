/** Phones have real contacts. The browser's twin says that its own are not. */
export function SampleNotice() {
  return null;
}
