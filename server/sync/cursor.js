import { preparedRow } from '../database/prepared.js';
import { Problem } from '../http/problems.js';

export const readCounters = preparedRow((db) => db.selectFrom('counters').select(['epoch', 'seq']));

/** The sequence number that a cursor has reached. It must be one that this database issued. */
export function readCursor(cursor, counters) {
  if (cursor === '') return 0;
  const [, epoch, seq] = /^(\w+)\.(\d{1,15})$/.exec(cursor) ?? [];
  // A cursor from the future means that someone has put an older database file back.
  if (epoch !== counters.epoch || Number(seq) > counters.seq) throw new Problem('cursor_reset');
  return Number(seq);
}
