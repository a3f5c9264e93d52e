import { SamplePicker } from './SamplePicker';
import { useSamplePickerStore } from './samplePickerStore';

export function SamplePickerHost() {
  const choose = useSamplePickerStore((state) => state.choose);
  return choose && <SamplePicker onChoose={choose} />;
}
