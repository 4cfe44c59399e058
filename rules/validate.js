import { ValidationError } from 'yup';

/**
 * Checks `input` against a yup object schema, for a form and for a request alike.
 * Gives the tidied known fields as `value`, or one message a field as `errors`.
 * With `partial`, a field that is absent is left alone, as an edit needs.
 */
export function validate(schema, input, { partial = false } = {}) {
  const given = input !== null && typeof input === 'object' ? input : {};
  const value = {};
  const errors = {};
  for (const [name, rule] of Object.entries(schema.fields)) {
    const raw = Object.hasOwn(given, name) ? given[name] : undefined;
    if (raw === undefined && (partial || rule.spec.optional)) continue;
    try {
      value[name] = rule.validateSync(raw, { disableStackTrace: true });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      errors[name] = error.message;
    }
  }
  return Object.keys(errors).length > 0 ? { errors } : { value };
}
