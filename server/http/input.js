import { mixed } from 'yup';
import { isUuid } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { validate } from '#rules/validate';
import { invalid } from './problems.js';

/** The tidied, known fields of `input`; anything else in it is dropped. Throws a 422. */
export function valid(schema, input, options) {
  const { value, errors } = validate(schema, input, options);
  if (errors) throw invalid(errors);
  return value;
}

/** Like `valid`, for an edit: a field that is absent is left alone. */
export const validEdit = (schema, input) => valid(schema, input, { partial: true });

/** A schema field for a list of `least` to `most` items that each pass `isItem`. */
export const listOf = (what, isItem, { least = 1, most = LIMITS.maxPageSize } = {}) => {
  const message = `Give a list of ${least} to ${most} ${what}`;
  const isList = (list) =>
    Array.isArray(list) && list.length >= least && list.length <= most && list.every(isItem);
  return mixed()
    .test('list', message, (list) => list === undefined || isList(list))
    .nonNullable(message);
};

export const idList = (bounds) => listOf('ids', isUuid, bounds);
