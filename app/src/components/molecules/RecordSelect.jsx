import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../utils/errors';
import { SelectField } from './SelectField';

const nameOf = (record) => record.name;

/**
 * A SelectField over a query's records, which says so when they are loading, missing or none.
 * `present` is the option of a value that may no longer be among them.
 */
export function RecordSelect({ query, labelOf = nameOf, present, whenNone, error, ...field }) {
  const { t } = useTranslation();
  const options = useMemo(() => {
    const listed = (query.data ?? []).map((each) => ({ value: each.id, label: labelOf(each) }));
    const isMissing = present && !listed.some(({ value }) => value === present.value);
    return isMissing ? [present, ...listed] : listed;
  }, [query.data, labelOf, present]);
  const failure =
    !query.data && query.error && `${t('couldNotLoad')}: ${errorMessage(query.error)}`;
  return (
    <SelectField
      {...field}
      options={options}
      placeholder={query.isPending ? t('loading') : field.placeholder}
      error={failure || error}
      hint={query.data?.length === 0 ? whenNone : field.hint}
    />
  );
}
