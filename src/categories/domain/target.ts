import type { Category } from './category';
import { PLACEHOLDER } from './template';

/** The format that a batch gives its people. Null is "No label". */
export type Target = Category | null;

export function templateOf(target: Target): string {
  return target?.template ?? PLACEHOLDER;
}
