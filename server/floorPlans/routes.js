import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { floorPlanSchema } from '#rules/officeSchemas';
import { PLANNERS, SIGNED_IN } from '../auth/access.js';
import { ofAskedBuilding } from '../buildings/ofBuilding.js';
import { plansOfBuildings, presentPlan, withShownRevision } from '../buildings/plans.js';
import { anyRow } from '../database/search.js';
import { write } from '../database/write.js';
import { sendFile } from '../files/originals.js';
import { withUpload } from '../files/withUpload.js';
import { idList, valid } from '../http/input.js';
import { numberKey, readPage, textKey } from '../http/paging.js';
import { Problem } from '../http/problems.js';
import { oneOf } from '../http/scope.js';
import { touchBuilding } from '../sync/sequence.js';
import { placeByLabel, reorder } from './order.js';
import {
  addRevision,
  dropPendingRevisions,
  findRevision,
  IMAGE_TYPE,
  revisionsOf,
  tilesOf,
} from './revisions.js';

const WHAT = 'A floor plan';
const labelSchema = floorPlanSchema.pick(['floorLabel']);
const orderSchema = object({ ids: idList().required('Give the list of plans') });

const shownPlans = (request, tx) =>
  withShownRevision(request.visible('floorPlans', tx)).where('hidden', '=', false);

const findShownPlan = (request, tx, id = request.params.id) =>
  oneOf(shownPlans(request, tx), 'floorPlans', id);

const presentRevision = (plan, revision) => ({
  ...presentPlan({ ...plan, ...revision }),
  appliedAt: revision.appliedAt,
});

async function changePlan(tx, plan, change) {
  await tx.updateTable('floorPlans').set(change).where('id', '=', plan.id).execute();
  await touchBuilding(tx, plan.buildingId);
}

export default async function floorPlanRoutes(app) {
  const { db, files } = app;

  app.get('/floor-plans', SIGNED_IN, async (request) => {
    const query = await ofAskedBuilding(request, 'floorPlans', shownPlans(request));
    const keys = [numberKey('position'), textKey('floorPlans.id')];
    const page = await readPage(query, request.query, keys);
    return { ...page, items: page.items.map(presentPlan) };
  });

  app.get('/floor-plans/:id', SIGNED_IN, async (request) =>
    presentPlan(await findShownPlan(request)),
  );

  app.post('/floor-plans', PLANNERS, async (request, reply) => {
    const id = randomUUID();
    await withUpload(request, { schema: floorPlanSchema, what: WHAT }, async (upload) => {
      const plan = { ...upload.fields, id };
      await request.find('buildings', plan.buildingId);
      await addRevision(request, upload, async (tx) => {
        // The building may have been deleted while the plan was drawn.
        await request.find('buildings', plan.buildingId, tx);
        await tx.insertInto('floorPlans').values(plan).execute();
        await placeByLabel(tx, plan);
        await touchBuilding(tx, plan.buildingId);
        return { plan, revision: 1, appliedAt: app.now() };
      });
    });
    return reply.code(201).send(presentPlan(await findShownPlan(request, db, id)));
  });

  app.patch('/floor-plans/:id', PLANNERS, (request) => {
    const edit = valid(labelSchema, request.body);
    return write(db, async (tx) => {
      const plan = await findShownPlan(request, tx);
      await changePlan(tx, plan, edit);
      return presentPlan({ ...plan, ...edit });
    });
  });

  // Only hidden: a tablet without signal may hold entries for it, which bring it back.
  app.delete('/floor-plans/:id', PLANNERS, (request) =>
    write(db, async (tx) => {
      const plan = await request.find('floorPlans', request.params.id, tx);
      const entries = tx.selectFrom('entries').where('floorPlanId', '=', plan.id);
      if (await anyRow(entries.where('deletedAt', 'is', null))) {
        throw new Problem('plan_has_entries');
      }
      await changePlan(tx, plan, { hidden: true });
      return { id: plan.id, deleted: true };
    }),
  );

  app.put('/buildings/:id/floor-order', PLANNERS, (request) => {
    const { ids } = valid(orderSchema, request.body);
    return write(db, async (tx) => {
      const { id } = await request.find('buildings', request.params.id, tx);
      await reorder(tx, id, ids);
      await touchBuilding(tx, id);
      return { items: await plansOfBuildings(tx, [id]), next: null };
    });
  });

  app.get('/floor-plans/:id/revisions', PLANNERS, async (request) => {
    const plan = await findShownPlan(request);
    const query = revisionsOf(db, request.caller, plan.id);
    const page = await readPage(query, request.query, [numberKey('revision')]);
    return { ...page, items: page.items.map((revision) => presentRevision(plan, revision)) };
  });

  app.post('/floor-plans/:id/revisions', PLANNERS, async (request, reply) => {
    const plan = await findShownPlan(request);
    let unusedKeys;
    const revision = await withUpload(request, { what: WHAT }, (upload) =>
      addRevision(request, upload, async (tx) => {
        await findShownPlan(request, tx);
        // Counted before pending ones are dropped, so that no address ever shows two drawings.
        const latest = await revisionsOf(tx, request.caller, plan.id)
          .orderBy('revision', 'desc')
          .executeTakeFirstOrThrow();
        unusedKeys = await dropPendingRevisions(tx, plan.id);
        return { plan, revision: latest.revision + 1, appliedAt: null };
      }),
    );
    for (const key of unusedKeys) await files.remove(key);
    return reply.code(201).send(presentRevision(plan, revision));
  });

  app.post('/floor-plans/:id/revisions/:revision/apply', PLANNERS, (request) =>
    write(db, async (tx) => {
      const { plan, revision: row } = await findRevision(request, tx);
      if (row.revision < plan.revision) throw new Problem('revision_superseded');
      if (row.revision > plan.revision) {
        await tx
          .updateTable('planRevisions')
          .set({ appliedAt: app.now() })
          .where('floorPlanId', '=', plan.id)
          .where('revision', '=', row.revision)
          .execute();
        await changePlan(tx, plan, { revision: row.revision });
      }
      return presentPlan(await findShownPlan(request, tx));
    }),
  );

  app.get('/floor-plans/:id/revisions/:revision/image', SIGNED_IN, async (request, reply) => {
    const { revision } = await findRevision(request);
    return sendFile(reply, revision.imageKey, revision.imageType);
  });

  app.get(
    '/floor-plans/:id/revisions/:revision/tiles/:index',
    SIGNED_IN,
    async (request, reply) => {
      const { revision } = await findRevision(request);
      const tile = tilesOf(revision).find((_, index) => String(index) === request.params.index);
      if (!tile) throw new Problem('not_found');
      return sendFile(reply, tile.key, IMAGE_TYPE);
    },
  );
}
