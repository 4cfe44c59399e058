import { labelSearchText } from '@bmf/rules/labels';

export const PIN_FILTERS = {
  all: () => true,
  awaitingAfter: (pin) => pin.status === 'before_taken',
  unfinished: (pin) => pin.status !== 'finished',
  toCheck: (pin) => Boolean(pin.pinNeedsCheck),
};

export const countPins = (pins, filter) =>
  pins.reduce((count, pin) => count + Number(PIN_FILTERS[filter](pin)), 0);

/**
 * The pins to list: those sent back, then the floor in view, then the other floors, each by label.
 * A search looks at every pin, whatever the filter.
 */
export function listPins(pins, { filter, search, plans, floorPlanId }) {
  const wanted = labelSearchText(search);
  const matches = wanted ? (pin) => pin.label?.includes(wanted) : PIN_FILTERS[filter];
  const ranks = new Map(plans.map(({ id }, index) => [id, id === floorPlanId ? -1 : index]));
  const byLabel = new Intl.Collator('en', { numeric: true }).compare;
  return pins
    .filter(matches)
    .sort(
      (a, b) =>
        Number(!a.sentBack) - Number(!b.sentBack) ||
        ranks.get(a.floorPlanId) - ranks.get(b.floorPlanId) ||
        byLabel(a.label, b.label),
    );
}

/** `pins` after the entries `entryIds` changed. One that `changed` lacks is gone. */
export function patchPins(pins, entryIds, changed) {
  const stale = new Set(entryIds);
  return pins.filter((pin) => !stale.has(pin.id)).concat(changed);
}

/** `pins` as the open form and the drafts have them: moved, or new and not yet saved. */
export function withUnsaved(pins, drafts) {
  const placed = new Map(drafts.filter(({ pin }) => pin).map(({ entryId, pin }) => [entryId, pin]));
  if (placed.size === 0) return pins;
  const shown = pins.map((pin) => {
    const moved = placed.get(pin.id);
    placed.delete(pin.id);
    return moved ? { ...pin, ...moved } : pin;
  });
  return shown.concat([...placed].map(([id, pin]) => ({ ...pin, id, status: 'unsaved' })));
}
