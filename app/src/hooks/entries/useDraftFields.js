import { DETAIL_FIELDS, entryDetailsSchema } from '@bmf/rules/entrySchemas';
import { validate } from '@bmf/rules/validate';
import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

const tidied = (name, typed) =>
  validate(entryDetailsSchema, { [name]: typed }, { partial: true }).value?.[name];

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/**
 * Keeps Formik and the draft in step. What the person changes goes to the draft, which is how it
 * knows the touched fields; what the office changes in the others comes back to the form.
 */
export function useDraftFields(draft, details) {
  const { values, setValues } = useFormikContext();
  const agreed = useRef(values);

  useEffect(() => {
    const typed = DETAIL_FIELDS.filter((name) => values[name] !== agreed.current[name]);
    agreed.current = values;
    if (typed.length > 0) {
      draft.edit(pick(values, typed));
      return;
    }
    // A photo saves the form in mid-sentence, and must not trim the space just typed.
    const isNews = (name) => ![values[name], tidied(name, values[name])].includes(details[name]);
    const news = pick(details, DETAIL_FIELDS.filter(isNews));
    if (Object.keys(news).length === 0) return;
    agreed.current = { ...values, ...news };
    setValues((latest) => ({ ...latest, ...news }));
  }, [draft, details, values, setValues]);
}
