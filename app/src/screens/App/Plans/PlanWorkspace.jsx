import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { PinSummary } from '../../../components/organisms/PinSummary';
import { PlanActions } from '../../../components/organisms/PlanActions';
import { PlanCanvas } from '../../../components/organisms/PlanCanvas';
import { PlanToolbar } from '../../../components/organisms/PlanToolbar';
import { useRepositories } from '../../../context/AccountContext';
import { useUser } from '../../../context/SessionContext';
import { useEntry } from '../../../hooks/entries/useEntry';
import { useDock } from '../../../hooks/plans/useDock';
import { usePlanWork } from '../../../hooks/plans/usePlanWork';
import { useLayoutSize } from '../../../hooks/viewport/useLayoutSize';
import { styles } from '../../../styles/floorPlanStyles';
import { countPins } from '../../../utils/pinLists';
import { EntryPanel } from '../Entries/EntryPanel';
import { PlanDialogs } from './PlanDialogs';

const UNDER_SUMMARY = { bottom: 150 };

const pinList = (firstFilter, isSearching) => ({ name: 'list', firstFilter, isSearching });

function EntrySummary({ pin, onClose }) {
  const navigation = useNavigation();
  const { data: entry } = useEntry(pin.id);
  const open = () => navigation.navigate('EntryDetail', { entryId: pin.id });
  return <PinSummary pin={pin} entry={entry} onOpen={open} onClose={onClose} />;
}

/** Keeps the address true to the screen, so that a reload does not undo what was done since. */
function useAddress(arrival, { plan, active }, dialog) {
  const navigation = useNavigation();
  const entryId = active?.entryId === arrival.entryId ? arrival.entryId : undefined;
  const show = dialog ? arrival.show : undefined;
  useEffect(() => {
    navigation.setParams({ floorPlanId: plan.id, entryId, show });
  }, [entryId, navigation, plan.id, show]);
}

/** A project's plans and pins. A technician gets the entry form; everyone else a summary. */
export function PlanWorkspace({ project, pins, drafts, memory, arrival }) {
  const { t } = useTranslation('plan');
  const { files } = useRepositories();
  const isTechnician = useUser().role === 'technician';
  const canAdd = isTechnician && project.status !== 'done';
  const plans = project.floorPlans;

  const work = usePlanWork({ plans, pins, drafts, memory, arrival });
  const { plan, active, activePin, aim } = work;
  const [dialog, setDialog] = useState(
    arrival.show === 'unfinished' ? pinList('unfinished') : null,
  );
  useAddress(arrival, work, dialog);

  const [size, onLayout] = useLayoutSize();
  const dock = useDock(size);
  const hasForm = isTechnician && Boolean(active);
  const showsForm = hasForm && !aim;
  const showsSummary = !isTechnician && Boolean(activePin);
  const counts = useMemo(
    () => ({
      awaitingAfter: countPins(pins, 'awaitingAfter'),
      toCheck: countPins(pins, 'toCheck'),
    }),
    [pins],
  );

  function pressPins(near) {
    Keyboard.dismiss();
    if (near.length > 1) setDialog({ name: 'choice', pins: near });
    else if (near.length === 1) work.open(near[0].id);
    else if (showsSummary) work.close();
  }

  function startMoving() {
    Keyboard.dismiss();
    work.setAim('move');
  }

  const hint = canAdd ? pins.length + drafts.length === 0 && t('firstPinHint') : t('doneHint');

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <PlanToolbar
        plan={plan}
        counts={counts}
        hideFinished={work.hideFinished}
        onHideFinished={work.setHideFinished}
        onFloors={() => setDialog({ name: 'floors' })}
        onList={(filter) => setDialog(pinList(filter))}
        onSearch={() => setDialog(pinList('all', true))}
        style={showsForm && { marginRight: dock.covered.right }}
      />
      <PlanCanvas
        key={plan.id}
        plan={plan}
        pins={work.floorPins}
        openFile={files.open}
        covered={showsForm ? dock.covered : showsSummary ? UNDER_SUMMARY : undefined}
        activePoint={activePin}
        focus={work.focus}
        aim={
          aim && {
            title: t(`aim.${aim}`),
            from: aim === 'move' ? activePin : undefined,
            onConfirm: aim === 'move' ? work.movePin : work.addPin,
            onCancel: work.cancelAim,
          }
        }
        initialPlace={memory.recall().places[plan.id]}
        onRest={(place) =>
          memory.remember({ places: { ...memory.recall().places, [plan.id]: place } })
        }
        onPressPins={pressPins}
        onLongPress={canAdd ? work.addPin : undefined}
      />
      {isTechnician && !active && !aim && (
        <PlanActions
          hint={hint}
          draftCount={drafts.length}
          onOpenDraft={() => work.jumpTo(drafts.at(-1).entryId)}
          onAddPin={canAdd ? () => work.setAim('add') : undefined}
        />
      )}
      {showsSummary && <EntrySummary pin={activePin} onClose={work.close} />}
      {hasForm && (
        <View
          style={[
            styles.dock,
            dock.box,
            dock.isBeside ? styles.beside : styles.under,
            !showsForm && styles.hidden,
          ]}
        >
          <EntryPanel
            key={active.entryId}
            project={project}
            {...active}
            onClose={work.close}
            onMovePin={startMoving}
          />
        </View>
      )}
      {dialog && (
        <PlanDialogs
          dialog={dialog}
          plans={plans}
          pins={pins}
          work={work}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
