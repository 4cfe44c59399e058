import { validate } from '@bmf/rules/validate';

/** What a form on `schema` starts with. An input shows a missing value as `''`. */
export const formValuesOf = (schema, record) =>
  Object.fromEntries(Object.keys(schema.fields).map((name) => [name, record[name] ?? '']));

/** The tidied `values` that differ from those the form started with. */
export function touchedValues(schema, initialValues, values) {
  const { value: before = initialValues } = validate(schema, initialValues);
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== before[name]),
  );
}
