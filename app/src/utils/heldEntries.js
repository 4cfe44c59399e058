import { entrySchema } from '@bmf/rules/entrySchemas';
import { validate } from '@bmf/rules/validate';

const distinct = (values) => [...new Set(values)];

/** A first write carries every field; an edit only those that were touched. */
const isHeldCreate = ({ kind, fields }) =>
  kind === 'entry' && Object.keys(validate(entrySchema, fields).errors ?? {}).length === 0;

function heldEntry(items) {
  const latest = (name) => items.findLast((item) => item[name])?.[name];
  const photo = (slot) =>
    items.findLast((item) => item.kind === 'photo' && item.slot === slot)?.photo;
  const reasons = distinct(items.map((item) => item.reason));
  const { entryId, projectId, projectTitle, buildingName, receivedAt } = items.at(-1);
  return {
    id: entryId,
    items,
    isNew: items.some(isHeldCreate),
    projectId,
    projectTitle,
    buildingName,
    receivedAt,
    label: latest('label'),
    pin: latest('pin'),
    beforePhoto: photo('before'),
    afterPhoto: photo('after'),
    senderNames: distinct(items.map((item) => item.senderName)),
    // That work follows earlier work says nothing new beside the reason for the first.
    reasons: reasons.filter((reason) => reasons.length === 1 || reason !== 'earlier_held'),
  };
}

/** Held items, in order of arrival, as one record for each entry that they belong to. */
export function groupByEntry(items) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item.entryId)) groups.set(item.entryId, []);
    groups.get(item.entryId).push(item);
  }
  return [...groups.values()].map(heldEntry);
}
