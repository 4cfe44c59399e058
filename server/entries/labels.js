import { formatLabel, labelCode } from '#rules/labels';
import { preparedRow } from '../database/prepared.js';

const LABELS_PER_SERVER_CODE = 999;

/** A code that no sign-in has had. */
export async function takeLabelCode(tx) {
  const { labelCodeCount } = await tx
    .updateTable('counters')
    .set((eb) => ({ labelCodeCount: eb('labelCodeCount', '+', 1) }))
    .returning('labelCodeCount')
    .executeTakeFirstOrThrow();
  return labelCode(labelCodeCount - 1);
}

const countServerLabel = preparedRow((db) =>
  db
    .updateTable('counters')
    .set((eb) => ({ serverLabelCount: eb('serverLabelCount', '+', 1) }))
    .returning(['serverLabelCode as code', 'serverLabelCount as count']),
);

// The server has codes of its own, because a sign-in's counter runs on its tablet.
async function issueLabel(tx) {
  const { code, count } = await countServerLabel(tx);
  if (code && count <= LABELS_PER_SERVER_CODE) return formatLabel(code, count);
  const serverLabelCode = await takeLabelCode(tx);
  await tx.updateTable('counters').set({ serverLabelCode, serverLabelCount: 1 }).execute();
  return formatLabel(serverLabelCode, 1);
}

const findLabel = preparedRow((db, { label }) =>
  db.selectFrom('entries').select('label').where('label', '=', label),
);

/**
 * The label of a new entry. One that is taken is no reason to refuse a seal, and may already be on
 * the wall, so it gains a suffix and a search for it still finds both: K7-014/2.
 */
export async function uniqueLabel(tx, wanted) {
  const base = wanted ?? (await issueLabel(tx));
  let label = base;
  for (let copy = 2; await findLabel(tx, { label }); copy += 1) label = `${base}/${copy}`;
  return label;
}
