import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { withUnsaved } from '../../utils/pinLists';

const activeFor = (entryId, drafts) => ({
  entryId,
  pin: drafts.find((draft) => draft.entryId === entryId)?.pin ?? undefined,
});

/** Opens on the entry that was asked for, or else on the draft that a restart interrupted. */
function firstState({ arrival, pins, drafts, memory }) {
  const { floorPlanId, hideFinished } = memory.recall();
  const known = withUnsaved(pins, drafts);
  const asked = known.find((pin) => pin.id === arrival.entryId);
  const entryId = asked?.id ?? (arrival.show ? undefined : drafts.at(-1)?.entryId);
  return {
    floorPlanId:
      known.find((pin) => pin.id === entryId)?.floorPlanId ?? arrival.floorPlanId ?? floorPlanId,
    active: entryId ? activeFor(entryId, drafts) : null,
    askedId: arrival.entryId,
    focus: asked,
    aim: null,
    hideFinished,
  };
}

/**
 * What the person is doing on a project's plans. `active` is the open entry, with its `pin` if that
 * is new or moved. `aim` is 'add' or 'move' while the crosshair is up.
 */
export function usePlanWork({ plans, pins, drafts, memory, arrival }) {
  const [state, setState] = useState(() => firstState({ arrival, pins, drafts, memory }));
  const change = (changes) => setState((last) => ({ ...last, ...changes }));
  const { active, hideFinished } = state;
  const plan = plans.find(({ id }) => id === state.floorPlanId) ?? plans[0];

  useEffect(
    () => memory.remember({ floorPlanId: plan.id, hideFinished }),
    [hideFinished, memory, plan.id],
  );

  const allPins = useMemo(
    () => withUnsaved(pins, active ? [...drafts, active] : drafts),
    [active, drafts, pins],
  );
  const floorPins = useMemo(() => {
    const isShown = (pin) =>
      !hideFinished || pin.status !== 'finished' || pin.id === active?.entryId;
    return allPins.filter((pin) => pin.floorPlanId === plan.id && isShown(pin));
  }, [active?.entryId, allPins, hideFinished, plan.id]);

  const pinAt = (point) => ({ floorPlanId: plan.id, planRevision: plan.revision, ...point });
  const opening = (entryId) => ({
    active: entryId === active?.entryId ? active : activeFor(entryId, drafts),
    aim: null,
  });
  const jumping = (entryId) => {
    const pin = allPins.find(({ id }) => id === entryId);
    return { ...opening(entryId), ...(pin && { floorPlanId: pin.floorPlanId, focus: { ...pin } }) };
  };

  // Another screen, such as Sync status, can come back to this one and ask for an entry.
  if (arrival.entryId !== state.askedId) {
    const isKnown = allPins.some(({ id }) => id === arrival.entryId);
    change({ askedId: arrival.entryId, ...(isKnown && jumping(arrival.entryId)) });
  }

  return {
    ...state,
    plan,
    floorPins,
    activePin: active && floorPins.find((pin) => pin.id === active.entryId),
    open: (entryId) => change(opening(entryId)),
    close: () => change({ active: null, aim: null }),
    jumpTo: (entryId) => change(jumping(entryId)),
    zoomTo: ({ x, y }) => change({ focus: { x, y } }),
    addPin: (point) => change({ active: { entryId: randomUUID(), pin: pinAt(point) }, aim: null }),
    movePin: (point) => change({ active: { ...active, pin: pinAt(point) }, aim: null }),
    setAim: (aim) => change({ aim }),
    setHideFinished: (isHidden) => change({ hideFinished: isHidden }),
    // A pin that is being moved may go to another floor. Any other form closes, and keeps its draft.
    changeFloor: (floorPlanId) =>
      change({ floorPlanId, focus: undefined, active: state.aim === 'move' ? active : null }),
    cancelAim() {
      const pin = state.aim === 'move' && allPins.find(({ id }) => id === active.entryId);
      change({ aim: null, ...(pin && { floorPlanId: pin.floorPlanId }) });
    },
  };
}
