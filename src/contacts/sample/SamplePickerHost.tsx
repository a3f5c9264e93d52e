/** Phones use the system's picker. The browser's twin draws one. */
export function SamplePickerHost() {
  return null;
}
