import { memo } from 'react';
import { t } from '@/strings';
import { findTemplateProblem } from '../domain/template';
import { ResultMessage } from '../result/ResultMessage';
import { ResultPanel } from '../result/ResultPanel';
import { SampleName } from '../result/SampleName';

interface Props {
  template: string;
  colorIndex: number;
}

export const SamplePanel = memo(function SamplePanel({
  template,
  colorIndex,
}: Props) {
  const problem = template ? findTemplateProblem(template) : 'empty';
  return (
    <ResultPanel title={t.editor.sample} colorIndex={colorIndex}>
      {problem ? (
        <ResultMessage text={t.editor.sampleProblems[problem]} />
      ) : (
        <SampleName template={template} colorIndex={colorIndex} />
      )}
    </ResultPanel>
  );
});
