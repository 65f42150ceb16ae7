import type Joi from 'joi';

export type FieldProblem = 'required' | 'too-short' | 'too-long' | 'invalid';

export type FormProblems<T> = Partial<Record<keyof T, FieldProblem>>;

export type CheckedForm<T> = { value: T } | { problems: FormProblems<T> };

const problemsByRule: Record<string, FieldProblem> = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.min': 'too-short',
  'string.max': 'too-long',
};

/** Holds a form to the server's own schema, and names the first problem of each field. */
export function checkForm<T>(schema: Joi.ObjectSchema<T>, input: unknown): CheckedForm<T> {
  const { value, error } = schema.validate(input, { abortEarly: false });
  if (!error) return { value };
  const problems: FormProblems<T> = {};
  for (const { path, type } of error.details) {
    problems[path[0] as keyof T] ??= problemsByRule[type] ?? 'invalid';
  }
  return { problems };
}
