import { create } from 'zustand';

/** `choose` is set while the browser's picker is open. */
export const useSamplePickerStore = create<{
  choose: ((id: string | null) => void) | null;
}>(() => ({
  choose: null,
}));

export function openSamplePicker(): Promise<string | null> {
  return new Promise((resolve) =>
    useSamplePickerStore.setState({
      choose(id) {
        useSamplePickerStore.setState({ choose: null });
        resolve(id);
      },
    }),
  );
}
