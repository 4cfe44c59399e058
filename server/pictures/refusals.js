import { Problem } from '../http/problems.js';

/** The catalogued problem `code`, with its message also on the form's file field. */
export const refusal = (code) => new Problem(code, { fields: { file: new Problem(code).message } });
