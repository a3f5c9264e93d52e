import { t } from '@/strings';
import { FormattedName } from '../components/FormattedName';
import { formatName } from '../domain/formatName';
import { useNameSizing } from './resultRoom';

interface Props {
  template: string;
  colorIndex: number;
}

export function SampleName(format: Props) {
  const sizeOf = useNameSizing();
  const sample = formatName(format.template, t.categories.sampleName);
  return <FormattedName variant={sizeOf(sample)} {...format} />;
}
