import * as v from 'valibot';
import { timestampSchema } from '@/lib/domain/timestampSchema';
import { findTemplateProblem } from './template';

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
