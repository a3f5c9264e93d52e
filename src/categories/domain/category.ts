import * as v from 'valibot';
import { timestampSchema } from '@/lib/domain/schemas';
import { findTemplateProblem, PLACEHOLDER } from './template';

const COLOR_COUNT = 12;

export const colorIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(COLOR_COUNT - 1),
);

export const templateSchema = v.pipe(
  v.string(),
  v.check((template) => findTemplateProblem(template) === null),
);

export const categorySchema = v.object({
  id: v.string(),
  name: v.string(),
  template: templateSchema,
  colorIndex: colorIndexSchema,
  sortOrder: v.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Category = v.InferOutput<typeof categorySchema>;

/** The format that a batch gives its people. Null is "No label". */
export type Target = Category | null;

export function templateOf(target: Target): string {
  return target?.template ?? PLACEHOLDER;
}
