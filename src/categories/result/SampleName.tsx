import { useContext } from 'react';
import { t } from '@/strings';
import { FormattedName } from '../components/FormattedName';
import { formatName } from '../domain/formatName';
import { fitName } from './fitType';
import { ResultRoom } from './ResultBody';

interface Props {
  template: string;
  colorIndex: number;
}

export function SampleName(format: Props) {
  const room = useContext(ResultRoom);
  const sample = formatName(format.template, t.categories.sampleName);
  return <FormattedName variant={fitName(sample, room)} {...format} />;
}
