import { t } from '@/strings';
import { formatName } from '../domain/formatName';
import { useResultSizing } from '../hooks/useResultSizing';
import { FormattedName } from './FormattedName';

interface Props {
  template: string;
  colorIndex: number;
}

export function SampleName(format: Props) {
  const sizeOf = useResultSizing('name');
  const sample = formatName(format.template, t.categories.sampleName);
  return <FormattedName variant={sizeOf(sample)} {...format} />;
}
