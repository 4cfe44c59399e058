import { today } from '../buildings/queries.js';
import { attempt, write } from '../database/write.js';
import { answerChange } from '../entries/submitChange.js';
import { toProblem } from '../http/errors.js';
import { Problem } from '../http/problems.js';
import { answerAction } from '../projects/transitions.js';
import { readChange, readQueuedChange } from './changes.js';
import { senderOf } from './senders.js';

const answer = (app, tx, sender, change) =>
  change.entryId ? answerChange(tx, sender, change) : answerAction(tx, sender, change, today(app));

/** Answers a route that carries one change. */
export async function takeChange(request, reply, kind, input) {
  const app = request.server;
  const sender = await senderOf(request);
  const { status, body } = await write(app.db, (tx) =>
    answer(app, tx, sender, readChange(kind, input, { ...sender, now: app.now() })),
  );
  return reply.code(status).send(body);
}

/** Takes changes in order, in one commit. Each is answered as its own route would answer it. */
export async function takeBatch(request, inputs) {
  const app = request.server;
  const sender = await senderOf(request);
  return write(app.db, async (tx) => {
    const refusedEntries = new Set();
    const results = [];
    for (const input of inputs) {
      const { value, error } = await attempt(tx, () => {
        if (refusedEntries.has(input.entryId)) throw new Problem('earlier_change_refused');
        return answer(app, tx, sender, readQueuedChange(input, { ...sender, now: app.now() }));
      });
      if (error && input.entryId) refusedEntries.add(input.entryId);
      const { status, body } = value ?? toProblem(error, request.log);
      const changeId = typeof input.changeId === 'string' ? input.changeId : undefined;
      results.push({ changeId, status, body });
    }
    return results;
  });
}
