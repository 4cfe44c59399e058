import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { ActionRow } from '../../../components/molecules/ActionRow';
import { ChipRow } from '../../../components/molecules/ChipRow';
import { Notice } from '../../../components/molecules/Notice';
import { PlanProgress } from '../../../components/molecules/PlanProgress';
import { QueryState } from '../../../components/molecules/QueryState';
import { PlanCanvas } from '../../../components/organisms/PlanCanvas';
import { useRepositories } from '../../../context/AccountContext';
import { usePlanRevision } from '../../../hooks/plans/usePlanRevision';
import { Screen } from '../../../navigation/Screen';
import { styles } from '../../../styles/revisePlanStyles';
import { errorMessage } from '../../../utils/errors';
import { formatDateTime } from '../../../utils/format';
import { differInShape } from '../../../utils/planFiles';

function Drawings({ plan, pins, revisions, revising }) {
  const { t } = useTranslation('plan');
  const { files } = useRepositories();
  const { pending, progress, uploadError } = revising;
  const [chosen, setChosen] = useState(null);
  // Flicking between drawings at one spot is how a planner checks that the pins still fit.
  const [place, setPlace] = useState(null);

  const earlier = revisions.filter(
    ({ revision }) => revision !== plan.revision && revision !== pending?.revision,
  );
  const choices = [
    ...(pending ? [{ drawing: pending, label: t('revise.pending') }] : []),
    { drawing: plan, label: t('revise.current') },
    ...earlier.map((drawing) => ({
      drawing,
      label: t('revise.earlier', { revision: drawing.revision }),
    })),
  ];
  // A new upload, or applying one, puts the first choice back on show.
  const first = choices[0].drawing;
  const isChosen = ({ drawing }) =>
    chosen?.first === first.revision && chosen.revision === drawing.revision;
  const shown = choices.find(isChosen)?.drawing ?? first;

  return (
    <>
      {(choices.length > 1 || uploadError) && (
        <View style={styles.top}>
          {choices.length > 1 && (
            <ChipRow
              label={t('revise.drawing')}
              options={choices.map(({ drawing, label }) => ({ value: drawing.revision, label }))}
              value={shown.revision}
              onChange={(revision) => setChosen({ revision, first: first.revision })}
            />
          )}
          {uploadError && <Notice tone="danger" message={errorMessage(uploadError)} />}
          {pending?.pageCount > 1 && (
            <Notice message={t('upload.firstPage', { count: pending.pageCount })} />
          )}
          {pending && pins.length > 0 && differInShape(plan, pending) && (
            <Notice tone="warning" message={t('revise.otherShape')} />
          )}
        </View>
      )}
      <PlanCanvas
        key={shown.revision}
        plan={shown}
        pins={pins}
        openFile={files.open}
        initialPlace={place}
        onRest={setPlace}
      />
      <ActionRow>
        {progress === undefined ? (
          <Text muted style={styles.caption}>
            {pending
              ? t('revise.check', { count: pins.length })
              : t('revise.caption', {
                  revision: shown.revision,
                  at: formatDateTime(shown.uploadedAt),
                })}
          </Text>
        ) : (
          <PlanProgress progress={progress} style={styles.caption} />
        )}
        {pending ? (
          <>
            <Button
              mode="outlined"
              label={t('cancel')}
              disabled={revising.isApplying}
              onPress={revising.discard}
            />
            <Button
              icon="check"
              label={t('revise.apply')}
              loading={revising.isApplying}
              onPress={revising.apply}
            />
          </>
        ) : (
          <Button
            icon="file-replace-outline"
            label={t('revise.choose')}
            loading={progress !== undefined}
            onPress={revising.choose}
          />
        )}
      </ActionRow>
    </>
  );
}

/** A floor's drawings, present and earlier, and the preview of a revised one under the pins. */
export default function RevisePlanScreen({ route }) {
  const { t } = useTranslation();
  const revising = usePlanRevision(route.params.floorPlanId);
  return (
    <Screen title={revising.query.data?.plan.floorLabel ?? t('screen.floorPlans')}>
      <QueryState query={revising.query}>
        {(data) => <Drawings {...data} revising={revising} />}
      </QueryState>
    </Screen>
  );
}
