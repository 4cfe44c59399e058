import { ENTRY_STATUSES } from '@bmf/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { ChipRow } from '../molecules/ChipRow';
import { PausedSearchField } from '../molecules/PausedSearchField';
import { SelectField } from '../molecules/SelectField';

/** `onChange(name, value)`. With more than one of `projects`, one can be chosen. */
export function LogbookFilters({ filters, projects, projectId, plans, onChange }) {
  const { t } = useTranslation('portal');
  const isNarrow = useWindowDimensions().width < sizes.formWidth;
  const statuses = ENTRY_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  const status = {
    label: t('logbook.status'),
    value: filters.status,
    onChange: (value) => onChange('status', value),
  };
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <PausedSearchField
          label={t('logbook.search')}
          autoCapitalize="characters"
          value={filters.search}
          onChange={(text) => onChange('search', text)}
          style={[styles.search, isNarrow && projects.length < 2 && styles.wholeRow]}
        />
        {projects.length > 1 && (
          <SelectField
            label={t('logbook.project')}
            placeholder={t('logbook.allProjects')}
            options={projects.map(({ id, title }) => ({ value: id, label: title }))}
            value={projectId}
            onChange={(id) => onChange('project', id)}
            style={styles.select}
          />
        )}
        <SelectField
          label={t('logbook.floor')}
          placeholder={t('logbook.allFloors')}
          options={plans.map(({ id, floorLabel }) => ({ value: id, label: floorLabel }))}
          value={filters.floorPlanId}
          onChange={(id) => onChange('floorPlanId', id)}
          style={styles.select}
        />
        {isNarrow ? (
          <SelectField
            {...status}
            placeholder={t('logbook.allStatuses')}
            options={statuses}
            style={styles.select}
          />
        ) : (
          <View style={styles.chips}>
            <ChipRow {...status} options={[{ value: undefined, label: t('all') }, ...statuses]} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.surface, borderBottomWidth: 1, borderColor: colours.border },
  row: {
    width: '100%',
    maxWidth: sizes.pageWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  search: { flexGrow: 1, flexBasis: 150, minWidth: 0 },
  wholeRow: { flexBasis: '100%' },
  select: { flexGrow: 1, flexBasis: 150, minWidth: 0 },
  chips: { minHeight: sizes.gloveTarget, justifyContent: 'center' },
});
