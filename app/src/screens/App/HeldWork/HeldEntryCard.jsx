import { entryStatus } from '@bmf/rules/entryStatus';
import { SLOTS } from '@bmf/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Chip } from '../../../components/atoms/Chip';
import { Pill } from '../../../components/atoms/Pill';
import { Text } from '../../../components/atoms/Text';
import { PinPreview } from '../../../components/molecules/PinPreview';
import { StatusCard } from '../../../components/molecules/StatusCard';
import { ViewablePhoto } from '../../../components/organisms/ViewablePhoto';
import { useRepositories } from '../../../context/AccountContext';
import { useEntry } from '../../../hooks/entries/useEntry';
import { useProject } from '../../../hooks/projects/useProject';
import { heldWorkStyles as styles } from '../../../styles/heldWorkStyles';
import { sizes } from '../../../themes/theme';
import { joinFacts } from '../../../utils/entrySummary';
import { formatDateTime } from '../../../utils/format';
import { HeldChanges } from './HeldChanges';

function Pictures({ held, logged, plan, openPlan }) {
  const { t } = useTranslation('portal');
  const { files } = useRepositories();
  const size = useWindowDimensions().width < sizes.formWidth ? 88 : 132;
  const pin = {
    ...held.pin,
    status: entryStatus({
      beforePhoto: held.beforePhoto ?? logged?.beforePhoto,
      afterPhoto: held.afterPhoto ?? logged?.afterPhoto,
    }),
  };
  return (
    <View style={styles.pictures}>
      {SLOTS.filter((slot) => held[`${slot}Photo`]).map((slot) => (
        <View key={slot}>
          <ViewablePhoto
            photo={held[`${slot}Photo`]}
            slot={slot}
            label={held.label}
            size={size}
            openFile={files.open}
          />
          <Text variant="note" muted>
            {t(`slot.${slot}`)}
          </Text>
        </View>
      ))}
      {plan && (
        <View style={styles.closeUp}>
          <PinPreview plan={plan} pin={pin} openFile={openPlan} style={{ height: size }} />
          <Text variant="note" muted numberOfLines={1}>
            {plan.floorLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Everything that is held for one entry, with what a planner needs to decide on it. */
export function HeldEntryCard({ held, openPlan, isSelected, isBusy, ...on }) {
  const { t } = useTranslation('portal');
  const project = useProject(held.projectId, { refetchInterval: false, staleTime: 60_000 }).data;
  const logged = useEntry(held.id, { enabled: !held.isNew, refetchInterval: false }).data;
  const plan = project?.floorPlans.find(({ id }) => id === held.pin?.floorPlanId);
  const label = held.label ?? t('heldWork.unlabelled');
  const [reason] = held.reasons;
  return (
    <StatusCard
      testID="held-card"
      tone={isSelected ? 'info' : 'accent'}
      title={label}
      pill={<Pill tone="accent" label={t(`heldWork.reason.${reason}`)} />}
      lines={[
        joinFacts(held.projectTitle, held.buildingName),
        joinFacts(held.senderNames.join(', '), formatDateTime(held.receivedAt)),
      ]}
    >
      <Pictures held={held} logged={logged} plan={plan} openPlan={openPlan} />
      <HeldChanges held={held} logged={logged} />
      {held.reasons.includes('entry_deleted') && (
        <Pill quiet tone="warning" icon="restore" label={t('heldWork.restores')} />
      )}
      {project?.status === 'done' && (
        <Pill quiet tone="warning" icon="lock-open-variant-outline" label={t('heldWork.reopens')} />
      )}
      <View style={styles.decision}>
        <Chip
          role="checkbox"
          aria-label={t('heldWork.selectOne', { label })}
          label={t('heldWork.select')}
          icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          selected={isSelected}
          onPress={on.onToggle}
          style={styles.select}
        />
        <Button
          mode="text"
          tone="danger"
          label={t('discard')}
          accessibilityLabel={t('heldWork.discardOne', { label })}
          disabled={isBusy}
          onPress={on.onDiscard}
        />
        <Button
          label={t('heldWork.accept')}
          accessibilityLabel={t('heldWork.acceptOne', { label })}
          disabled={isBusy}
          onPress={on.onAccept}
        />
      </View>
    </StatusCard>
  );
}
