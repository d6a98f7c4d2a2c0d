import type Joi from 'joi';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/**
 * Validates a flat form with `schema` and reports each field's first error. `@hookform/resolvers`
 * does the same, but Metro then bundles a second copy of react-hook-form.
 */
export function createJoiResolver<Values extends FieldValues, Output = Values>(
  schema: Joi.Schema,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const { value, error } = schema.validate(values, { abortEarly: false });
    if (!error) return { values: value, errors: {} };
    const entries = error.details.map(({ path, type, message }) => [path[0], { type, message }]);
    return { values: {}, errors: Object.fromEntries(entries.reverse()) as FieldErrors<Values> };
  };
}
