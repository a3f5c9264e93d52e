import { AppText } from '@/components/AppText';
import { t } from '@/strings';
import { findTemplateProblem } from '../domain/template';
import { FormattedName } from './FormattedName';
import { ResultPanel } from './ResultPanel';

interface Props {
  template: string;
  colorIndex: number;
}

export function SamplePanel({ template, colorIndex }: Props) {
  return (
    <ResultPanel title={t.editor.sample} colorIndex={colorIndex}>
      {findTemplateProblem(template) ? (
        <AppText variant="prose" tone="inkMuted">
          {t.editor.sampleHint}
        </AppText>
      ) : (
        <FormattedName
          variant="result"
          template={template}
          colorIndex={colorIndex}
        />
      )}
    </ResultPanel>
  );
}
