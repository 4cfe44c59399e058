import { useTranslation } from 'react-i18next';
import { errorMessage, isRefusal } from '../../utils/errors';
import { Button } from '../atoms/Button';
import { Loading } from '../atoms/Loading';
import { EmptyState } from './EmptyState';

/** Draws a query's loading, missing and error states, and otherwise `children(data)`. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.data === null || query.error?.status === 404) {
    return <EmptyState icon="magnify-close" title={t('notFound')} />;
  }
  // What is on screen outlasts a dropped connection, but not a refusal.
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <EmptyState icon="cloud-alert" title={t('couldNotLoad')} message={errorMessage(query.error)}>
      <Button label={t('retry')} icon="refresh" mode="outlined" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
