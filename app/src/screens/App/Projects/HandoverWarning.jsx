import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/atoms/Text';
import { TabletWarning } from '../../../components/molecules/TabletWarning';
import { tabletsOf } from '../../../utils/projectGroups';

/** What taking `projects` from their technicians means. Nothing, where they have none. */
export function HandoverWarning({ projects }) {
  const { t } = useTranslation('office');
  const tablets = tabletsOf(projects);
  if (tablets.length === 0) return null;
  return (
    <>
      <TabletWarning tablets={tablets} />
      <Text muted>{t('assign.consequence')}</Text>
    </>
  );
}
