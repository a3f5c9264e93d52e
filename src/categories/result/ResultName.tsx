import { useContext } from 'react';
import { t } from '@/strings';
import { FormattedName } from '../components/FormattedName';
import { formatName } from '../domain/formatName';
import { fitName } from './fitType';
import { ResultRoom } from './resultRoom';

interface Props {
  template: string;
  colorIndex: number;
  /** The sample name if left out. */
  name?: string;
  testID?: string;
}

export function ResultName({ name = t.categories.sampleName, ...rest }: Props) {
  const size = fitName(formatName(rest.template, name), useContext(ResultRoom));
  return <FormattedName variant={size} name={name} {...rest} />;
}
