import { PROJECT_STATUSES } from '@bmf/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { projectFilterStyles as styles } from '../../styles/projectsStyles';
import { colours, sizes } from '../../themes/theme';
import { Button } from '../atoms/Button';
import { Chip } from '../atoms/Chip';
import { IconButton } from '../atoms/IconButton';
import { ChipRow } from '../molecules/ChipRow';
import { PausedSearchField } from '../molecules/PausedSearchField';
import { RecordSelect } from '../molecules/RecordSelect';
import { SelectField } from '../molecules/SelectField';

/** The search and filters above the Projects list. A phone folds the filters away. */
export function ProjectFilters({ filters, technicians, onChange, add }) {
  const { t } = useTranslation('office');
  const { width } = useWindowDimensions();
  const [isUnfolded, setUnfolded] = useState(false);
  const { status, technicianId, unassigned, order } = filters;
  const isWide = width >= sizes.wide;

  const search = (
    <PausedSearchField
      label={t('projects.search')}
      value={filters.search}
      onChange={(text) => onChange({ search: text || undefined })}
      style={styles.grow}
    />
  );
  const pickers = (
    <>
      <RecordSelect
        query={technicians}
        label={t('project.technician')}
        placeholder={t('projects.anyone')}
        value={technicianId}
        onChange={(id) => onChange({ technicianId: id || undefined })}
        style={isWide ? styles.picker : styles.grow}
      />
      <SelectField
        label={t('projects.groupBy')}
        placeholder={t('project.plannedDate')}
        options={[{ value: 'technician', label: t('project.technician') }]}
        value={order === 'technician' ? order : ''}
        onChange={(chosen) => onChange({ order: chosen || undefined })}
        style={isWide ? styles.picker : styles.grow}
      />
    </>
  );
  const chips = (
    <View style={styles.chips}>
      <ChipRow
        label={t('project.status')}
        value={status}
        onChange={(chosen) => onChange({ status: chosen })}
        options={[
          { value: undefined, label: t('all') },
          ...PROJECT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
        ]}
      />
      <Chip
        role="checkbox"
        icon="account-alert"
        label={t('projects.needsSomeone')}
        selected={Boolean(unassigned)}
        onPress={() => onChange({ unassigned: unassigned ? undefined : 'true' })}
      />
    </View>
  );

  const isPhone = width < sizes.formWidth;
  const phoneButtons = (
    <>
      <IconButton
        icon={status || technicianId || unassigned ? 'filter-check' : 'filter-outline'}
        label={t('projects.filters')}
        aria-expanded={isUnfolded}
        style={styles.fold}
        onPress={() => setUnfolded(!isUnfolded)}
      />
      <IconButton icon="plus" color={colours.onPrimary} style={styles.add} {...add} />
    </>
  );
  const showsFilters = !isPhone || isUnfolded;
  return (
    <>
      <View style={styles.row}>
        {search}
        {isWide && pickers}
        {isPhone ? phoneButtons : <Button icon="plus" height={sizes.field} {...add} />}
      </View>
      {showsFilters && !isWide && <View style={styles.row}>{pickers}</View>}
      {showsFilters && chips}
    </>
  );
}
