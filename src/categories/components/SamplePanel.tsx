import { t } from '@/strings';
import { findTemplateProblem } from '../domain/template';
import { ResultMessage } from './ResultMessage';
import { ResultPanel } from './ResultPanel';
import { SampleName } from './SampleName';

interface Props {
  template: string;
  colorIndex: number;
}

export function SamplePanel({ template, colorIndex }: Props) {
  return (
    <ResultPanel title={t.editor.sample} colorIndex={colorIndex}>
      {findTemplateProblem(template) ? (
        <ResultMessage text={t.editor.sampleHint} />
      ) : (
        <SampleName template={template} colorIndex={colorIndex} />
      )}
    </ResultPanel>
  );
}
