import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { problemText } from '@/i18n/problemText';

/** Like `zodResolver`, but translates an issue that carries a `Problem` in `params.problem`. */
export function formResolver<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return (typed, _context, options) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const problem: unknown = issue.code === 'custom' && issue.params?.problem;
      const message = problem ? problemText(problem) : issue.message;
      errors[issue.path.join('.')] ??= { type: issue.code, message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
