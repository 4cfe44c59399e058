import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, sizes, space } from '../../themes/theme';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { Section } from '../molecules/Section';

/** A project's floors. `marksOf(plan)` adds a line under a floor's label. */
export function FloorPlanLinks({ plans, marksOf, onOpen, emptyText }) {
  const { t } = useTranslation();
  return (
    <Section title={t('screen.floorPlans')} icon="floor-plan">
      {plans.length === 0 && <Text muted>{emptyText ?? t('project.noFloorPlans')}</Text>}
      {plans.map((plan) => (
        <Touchable key={plan.id} style={styles.link} onPress={() => onOpen(plan)}>
          <Icon name="layers-outline" size={28} color={colours.primary} />
          <View style={styles.text}>
            <Text variant="title">{plan.floorLabel}</Text>
            {marksOf && <View style={styles.marks}>{marksOf(plan)}</View>}
          </View>
          <Icon name="chevron-right" size={28} />
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.radius,
  },
  text: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
