import { floorPlanSchema } from '@bmf/rules/officeSchemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Pill } from '../../../components/atoms/Pill';
import { FormText } from '../../../components/molecules/Form';
import { FormDialog } from '../../../components/molecules/FormDialog';
import { StatusCard } from '../../../components/molecules/StatusCard';
import { useConfirm } from '../../../components/molecules/useConfirm';
import { CardList } from '../../../components/organisms/CardList';
import { PlanUploadDialog } from '../../../components/organisms/PlanUploadDialog';
import { useFloorPlans } from '../../../hooks/plans/useFloorPlans';
import { usePlanUploads } from '../../../hooks/plans/usePlanUploads';
import { styles } from '../../../styles/floorPlansTabStyles';
import { sizes } from '../../../themes/theme';
import { formatDateTime } from '../../../utils/format';
import { inFloorOrder, movedBy } from '../../../utils/planFiles';

function RelabelDialog({ plan, onSave, onClose }) {
  const { t } = useTranslation('plan');
  return (
    <FormDialog
      keepsTyping
      title={t('manage.relabel', { floor: plan.floorLabel })}
      schema={floorPlanSchema}
      initialValues={{ buildingId: plan.buildingId, floorLabel: plan.floorLabel }}
      onSubmit={({ floorLabel }) => onSave({ id: plan.id, floorLabel })}
      onClose={onClose}
    >
      <FormText name="floorLabel" label={t('upload.floorLabel')} autoFocus />
    </FormDialog>
  );
}

function Uploads({ uploads }) {
  const { t } = useTranslation('plan');
  const { confirm, confirmation } = useConfirm();
  async function close() {
    const count = uploads.rows.filter((row) => !row.plan && !row.error).length;
    const question = {
      title: t('upload.stopTitle'),
      message: t('upload.stopMessage', { count }),
      label: t('discard'),
      cancelLabel: t('leave.stay'),
      tone: 'danger',
    };
    if (count === 0 || (await confirm(question))) uploads.close();
  }
  return (
    <PlanUploadDialog uploads={uploads} onClose={close}>
      {confirmation}
    </PlanUploadDialog>
  );
}

/** A building's drawings, bottom floor first. */
export function FloorPlansTab({ buildingId }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { query, order, relabel, remove } = useFloorPlans(buildingId);
  const uploads = usePlanUploads(buildingId);
  const { confirm, confirmation } = useConfirm();
  const [relabelled, setRelabelled] = useState(null);
  const isWide = useWindowDimensions().width >= sizes.formWidth;
  const plans = query.data ?? [];
  const sorted = inFloorOrder(plans);

  async function askToRemove({ id, floorLabel: floor }) {
    const question = {
      title: t('manage.deleteTitle', { floor }),
      message: t('manage.deleteMessage'),
      label: t('delete'),
      icon: 'delete',
      tone: 'danger',
    };
    if (await confirm(question)) await remove.run(id);
  }

  function renderCard(plan, index) {
    const floor = plan.floorLabel;
    const mover = (step) => ({
      disabled: order.isPending || !plans[index + step],
      onPress: () => order.run(movedBy(plans, index, step)),
    });
    return (
      <StatusCard
        testID="floor-plan"
        title={floor}
        lines={[
          t('revise.caption', { revision: plan.revision, at: formatDateTime(plan.uploadedAt) }),
          plan.pageCount > 1 && t('manage.firstPage', { count: plan.pageCount }),
        ]}
        marks={<Pill quiet tone="info" icon="file-replace-outline" label={t('manage.open')} />}
        onPress={() => navigation.navigate('RevisePlan', { floorPlanId: plan.id })}
        trailing={
          <View style={[styles.controls, !isWide && styles.twoByTwo]}>
            <IconButton icon="arrow-up" label={t('manage.up', { floor })} {...mover(-1)} />
            <IconButton icon="arrow-down" label={t('manage.down', { floor })} {...mover(1)} />
            <IconButton
              icon="pencil-outline"
              label={t('manage.relabel', { floor })}
              onPress={() => setRelabelled(plan)}
            />
            <IconButton
              icon="delete-outline"
              label={t('manage.delete', { floor })}
              onPress={() => askToRemove(plan)}
            />
          </View>
        }
      />
    );
  }

  const header = (
    <View style={styles.actions}>
      {sorted.some((plan, index) => plan !== plans[index]) && (
        <Button
          mode="outlined"
          icon="sort-numeric-ascending"
          label={t('manage.sort')}
          loading={order.isPending}
          onPress={() => order.run(sorted)}
        />
      )}
      <Button icon="upload" label={t('upload.title')} onPress={uploads.pick} />
    </View>
  );
  return (
    <>
      <CardList
        query={query}
        header={header}
        renderCard={renderCard}
        maintainVisibleContentPosition={{ disabled: true }}
        empty={{ icon: 'floor-plan', title: t('manage.empty'), message: t('manage.emptyHint') }}
      />
      {uploads.rows.length > 0 && <Uploads uploads={uploads} />}
      {relabelled && (
        <RelabelDialog
          plan={relabelled}
          onSave={relabel.submit}
          onClose={() => setRelabelled(null)}
        />
      )}
      {confirmation}
    </>
  );
}
