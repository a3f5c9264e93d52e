import { t } from '@/strings';
import { findTemplateProblem } from '../domain/template';
import { ResultMessage } from '../result/ResultMessage';
import { ResultPanel } from '../result/ResultPanel';
import { ResultName } from '../result/ResultName';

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
        <ResultName template={template} colorIndex={colorIndex} />
      )}
    </ResultPanel>
  );
}
