import { memo } from 'react';
import { t } from '@/strings';
import { findTemplateProblem } from '../domain/template';
import { fitName } from '../result/fitName';
import { ResultPanel } from '../result/ResultPanel';
import { FormattedName } from './FormattedName';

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
    <ResultPanel
      title={t.editor.sample}
      colorIndex={colorIndex}
      message={problem && t.editor.sampleProblems[problem]}
    >
      {(width) => (
        <FormattedName
          variant={fitName(template, t.categories.sampleName, width)}
          template={template}
          colorIndex={colorIndex}
        />
      )}
    </ResultPanel>
  );
});
