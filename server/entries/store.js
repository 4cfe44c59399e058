import { slotFields } from '#rules/entryStatus';
import { columnsOf, preparedFind, preparedInsert, preparedPatch } from '../database/prepared.js';
import { nextSeq } from '../database/write.js';

const COPIED = ['label', 'status', 'floorPlanId', 'x', 'y', 'planRevision', 'pinNeedsCheck'];
const CHANGING = [
  ...COPIED,
  ...['seq', 'deletedAt', 'createdAt', 'beforePhotoId', 'afterPhotoId'],
  ...['version', 'stamps', 'record'],
];
const FIXED = ['id', 'projectId', 'buildingId', 'technicianId'];

const findRow = preparedFind('entries');
const insertRow = preparedInsert('entries', [...FIXED, ...CHANGING]);
const updateRow = preparedPatch('entries', CHANGING);
const insertEvent = preparedInsert('history', ['entryId', 'version', 'record']);

/**
 * An entry as the write path holds it, also when there is none yet (version 0). `record` is what
 * the API gives; `stamps` says when each field and slot was last set; `row` is what is stored.
 */
export async function loadEntry(tx, id) {
  const row = await findRow(tx, { id });
  return {
    id,
    row,
    projectId: row?.projectId,
    version: row?.version ?? 0,
    deletedAt: row?.deletedAt ?? null,
    record: JSON.parse(row?.record ?? null),
    stamps: row ? JSON.parse(row.stamps) : {},
  };
}

/** The entry's record, unless it is deleted or never arrived. */
export const liveRecord = (entry) => (entry.deletedAt ? null : entry.record);

/** Stores the next version of an entry, with its line of history. */
export async function saveEntry(tx, project, entry, { event, now }) {
  const version = entry.version + 1;
  const record = entry.record && { ...entry.record, ...slotFields(entry.record), version };
  const row = {
    ...columnsOf(record ?? {}, COPIED),
    id: entry.id,
    projectId: project.id,
    buildingId: project.buildingId,
    technicianId: project.technicianId,
    seq: nextSeq(tx),
    deletedAt: entry.deletedAt,
    createdAt: record?.createdAt ?? now,
    beforePhotoId: record?.beforePhoto?.id,
    afterPhotoId: record?.afterPhoto?.id,
    version,
    stamps: JSON.stringify(entry.stamps),
    record: record && JSON.stringify(record),
  };
  await (entry.row ? updateRow(tx, entry.row, row) : insertRow(tx, row));
  if (event) {
    const line = JSON.stringify({ id: `${entry.id}.${version}`, ...event });
    await insertEvent(tx, { entryId: entry.id, version, record: line });
  }
  return { ...entry, row, projectId: project.id, version, record };
}
