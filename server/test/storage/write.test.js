import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { preparedInsert } from '../../database/prepared.js';
import { attempt, write } from '../../database/write.js';
import { sharedFirm } from '../support/index.js';

const { db } = await sharedFirm();

const NO_NAME = /not.null constraint/i;

// PostgreSQL is not waited for after a prepared write, so its failure comes later.
const INSERTS = {
  plain: (tx, row) => tx.insertInto('organisations').values(row).execute(),
  prepared: preparedInsert('organisations', ['id', 'name', 'createdAt']),
};

for (const [kind, insert] of Object.entries(INSERTS)) {
  function newNames() {
    const createdAt = randomUUID();
    const rows = db.selectFrom('organisations').select('name').where('createdAt', '=', createdAt);
    return {
      async add(tx, ...names) {
        for (const name of names) await insert(tx, { id: randomUUID(), name, createdAt });
      },
      kept: async () => (await rows.orderBy('name').execute()).map(({ name }) => name),
    };
  }

  test(`of ${kind} writes that share a commit, one that fails undoes only itself`, async () => {
    const { add, kept } = newNames();
    const [first, second, third] = await Promise.allSettled(
      [['a'], ['b', null, 'b'], ['c']].map((names) => write(db, (tx) => add(tx, ...names))),
    );
    assert.deepEqual([first.status, third.status], ['fulfilled', 'fulfilled']);
    assert.match(second.reason.message, NO_NAME);
    assert.deepEqual(await kept(), ['a', 'c']);
  });

  test(`a ${kind} write that fails last is not taken for committed`, async () => {
    const { add, kept } = newNames();
    const work = (tx) => add(tx, 'a', null);
    await assert.rejects(write(db, work), NO_NAME);
    await assert.rejects(add(db, null), NO_NAME);
    assert.deepEqual(await kept(), []);
  });

  test(`a later attempt does not hide the failure of a ${kind} write`, async () => {
    const { add, kept } = newNames();
    const failing = write(db, async (tx) => {
      await add(tx, 'a', null);
      await attempt(tx, () => add(tx, 'b'));
    });
    await Promise.all([assert.rejects(failing, NO_NAME), write(db, (tx) => add(tx, 'c'))]);
    assert.deepEqual(await kept(), ['c']);
  });

  test(`work that throws after a ${kind} write has failed leaves the others whole`, async () => {
    const { add, kept } = newNames();
    const failing = write(db, (tx) => add(tx, null).finally(() => assert.fail('Refused')));
    await Promise.all([assert.rejects(failing, /Refused/), write(db, (tx) => add(tx, 'c'))]);
    assert.deepEqual(await kept(), ['c']);
  });
}
