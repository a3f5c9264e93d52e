import { t } from '@/strings';
import { formatName } from '../domain/formatName';
import { useResultSize } from '../hooks/useResultSize';
import { FormattedName } from './FormattedName';

interface Props {
  template: string;
  colorIndex: number;
}

export function SampleName(format: Props) {
  const size = useResultSize(
    formatName(format.template, t.categories.sampleName),
    'name',
  );
  return <FormattedName variant={size} {...format} />;
}
