import { t } from '@/strings';
import { PLACEHOLDER } from './domain/template';

/** A stored template with its placeholder in the user's language. */
export function templateToShow(template: string): string {
  return template.replace(PLACEHOLDER, t.editor.placeholder);
}
