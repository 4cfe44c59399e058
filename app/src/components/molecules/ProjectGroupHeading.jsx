import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { projectGroupStyles as styles } from '../../styles/projectsStyles';
import { colours } from '../../themes/theme';
import { isAssignable } from '../../utils/projectGroups';
import { Text } from '../atoms/Text';
import { Tick } from '../atoms/Tick';

function titleOf({ kind, value, name }, t) {
  if (kind === 'technician') return name;
  if (kind === 'month') return dayjs(value).format('MMMM YYYY');
  return t(`projects.group.${kind}`);
}

/** `onSelect(group, isSelected)` ticks or unticks it whole. With `hasMore`, part is not loaded. */
export function ProjectGroupHeading({ group, selectedIds, hasMore, isLoading, onSelect }) {
  const { t } = useTranslation('office');
  const title = titleOf(group, t);
  const projects = group.projects.filter(isAssignable);
  const ticked = projects.filter(({ id }) => selectedIds.has(id)).length;
  const isWhole = !hasMore && ticked === projects.length;
  return (
    <View style={styles.group}>
      <View style={styles.tick}>
        {isLoading && <ActivityIndicator aria-label={t('loading')} color={colours.primary} />}
        {!isLoading && projects.length > 0 && (
          <Tick
            label={t('projects.selectGroup', { title })}
            checked={isWhole || (ticked > 0 && 'mixed')}
            onPress={() => onSelect(group, !isWhole)}
          />
        )}
      </View>
      <Text
        variant="strong"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        tone={group.kind === 'late' ? 'danger' : undefined}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}
