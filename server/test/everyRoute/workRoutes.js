import { randomUUID } from 'node:crypto';
import { jpeg, ok } from '../support/index.js';
import {
  HIDDEN,
  IN_SCOPE,
  OWN_TECHNICIAN,
  PLANNERS,
  SIGNED_IN,
  STAFF,
  TECHNICIANS,
} from './outcomes.js';
import { id } from './world.js';

const project = (w) => id(w.project);
const draft = (w) => id(w.draft);
const photo = (w) => id(w.entry.beforePhoto);
const heldPhoto = (w) => ({ id: w.held.photoId });
const change = (w, more) => ({
  projectId: w.project.id,
  changeId: randomUUID(),
  updatedAt: w.stamp(),
  ...more,
});
const marks = [{ colour: '#cd060e', points: [[0.25, 0.5]] }];
const titled = ({ buildingId, technician }) => ({
  ...{ buildingId, technicianId: technician.id },
  ...{ title: 'Basement', plannedDate: '2027-03-01', instructions: 'Ask for the key' },
});

async function batch(w) {
  const { id: entryId, beforePhoto, afterPhoto } = await w.add.finishedEntry();
  const fields = w.newEntry(w.site, { createdAt: w.stamp(), label: 'ZZ-001' });
  const changes = [
    { kind: 'entry', entryId: randomUUID(), fields },
    { kind: 'marks', entryId, photoId: beforePhoto.id, marks },
    { kind: 'removeAfter', entryId, photoId: afterPhoto.id },
    { kind: 'delete', entryId, reason: 'Logged twice' },
    { kind: 'start' },
    { kind: 'complete' },
  ];
  return { body: { changes: changes.map((one) => change(w, one)) } };
}

/** In the same form as `OFFICE_ROUTES`. */
export const WORK_ROUTES = [
  ['GET /projects', SIGNED_IN],
  ['GET /projects as a pull', SIGNED_IN, () => ({ query: { updatedSince: '' } })],
  ['GET /projects by status', SIGNED_IN, () => ({ query: { status: 'draft' } })],
  ['GET /projects/:id', IN_SCOPE, project],
  ['GET /projects/:id of a draft', HIDDEN, draft],
  ['POST /projects', PLANNERS, (w) => ({ body: titled(w) })],
  ['PATCH /projects/:id', PLANNERS, (w) => id(w.add.project(), { body: titled(w) })],
  ['DELETE /projects/:id', PLANNERS, (w) => id(w.add.draft())],
  [
    'POST /projects/assign',
    PLANNERS,
    async (w) => ({ body: { ids: [(await w.add.project()).id], technicianId: w.former.id } }),
  ],
  ['POST /projects/:id/start', OWN_TECHNICIAN, (w) => id(w.add.project(), { body: change(w) })],
  ['POST /projects/:id/complete', OWN_TECHNICIAN, (w) => id(w.add.finishedProject())],
  [
    'POST /projects/:id/reopen',
    PLANNERS,
    async (w) => {
      const done = await w.add.finishedProject();
      return id(ok(w.planner.post(`/projects/${done.id}/complete`)), { body: change(w) });
    },
  ],

  ['GET /projects/:id/entries', IN_SCOPE, project],
  ['GET /projects/:id/entries of a draft', HIDDEN, draft],
  ['GET /projects/:id/entries with held work', IN_SCOPE, (w) => ({ id: w.held.projectId })],
  ['GET /buildings/:id/entries', IN_SCOPE, (w) => id(w.building)],
  ['GET /projects/:id/pins', IN_SCOPE, project],
  ['GET /projects/:id/entries.csv', IN_SCOPE, project],
  ['GET /projects/:id/report.pdf', IN_SCOPE, project],
  ['GET /projects/:id/report.pdf of a draft', HIDDEN, draft],
  ['POST /projects/:id/report', PLANNERS, project],

  ['GET /entries/:id', IN_SCOPE, (w) => id(w.entry)],
  ['GET /entries/:id/history', OWN_TECHNICIAN, (w) => id(w.entry)],
  [
    'PUT /entries/:id',
    OWN_TECHNICIAN,
    (w) => id(w.add.entry(), { body: change(w, { note: 'Behind the duct', sizeMm: 110 }) }),
  ],
  [
    'PUT /entries/:id that is new',
    OWN_TECHNICIAN,
    (w) => ({ id: randomUUID(), body: w.newEntry(w.site, change(w)) }),
  ],
  [
    'DELETE /entries/:id',
    OWN_TECHNICIAN,
    (w) => id(w.add.entry(), { query: change(w, { reason: 'Logged twice' }) }),
  ],
  [
    'PUT /entries/:id/marks',
    OWN_TECHNICIAN,
    (w) => id(w.entry, { body: change(w, { photoId: w.entry.beforePhoto.id, marks }) }),
  ],
  [
    'POST /entries/:id/photos/:slot',
    OWN_TECHNICIAN,
    async (w) => {
      const form = change(w, { capturedAt: w.stamp(), photoId: randomUUID(), source: 'camera' });
      return id(w.add.entry(), { slot: 'before', form, file: await jpeg() });
    },
  ],
  [
    'POST /entries/:id/photos',
    OWN_TECHNICIAN,
    async (w) => {
      const file = { before: await jpeg(), after: await jpeg() };
      return id(w.add.entry(), { form: change(w, { capturedAt: w.stamp() }), file });
    },
  ],
  [
    'DELETE /entries/:id/photos/after',
    OWN_TECHNICIAN,
    async (w) => {
      const entry = await w.add.finishedEntry();
      return id(entry, { query: change(w, { photoId: entry.afterPhoto.id }) });
    },
  ],
  [
    'POST /entries/:id/send-back',
    PLANNERS,
    (w) => id(w.add.finishedEntry(), { body: { comment: 'A gap is left' } }),
  ],
  ['POST /entries/:id/confirm-pin', PLANNERS, (w) => id(w.entry)],

  ['GET /photos/:id', IN_SCOPE, photo],
  ['GET /photos/:id that is held', HIDDEN, heldPhoto],
  ['GET /photos/:id/thumbnail', IN_SCOPE, photo],
  ['GET /photos/:id/thumbnail that is held', HIDDEN, heldPhoto],

  ['POST /sync/changes', STAFF, batch],
  [
    'PUT /sync/report',
    TECHNICIANS,
    (w) => ({
      body: {
        readyProjectIds: [w.project.id],
        waiting: 1,
        waitingByProject: { [w.project.id]: 1 },
        waitingPhotos: [{ entryId: w.entry.id, slot: 'after' }],
      },
    }),
  ],

  ['GET /held-work', PLANNERS],
  ['GET /held-work/count', PLANNERS],
  [
    'POST /held-work/accept',
    PLANNERS,
    async (w) => {
      const { ids } = await w.add.held({ note: 'Accepted' });
      return { body: { ids } };
    },
  ],
  [
    'POST /held-work/discard',
    PLANNERS,
    async (w) => ({ body: { ids: (await w.add.held()).ids, reason: 'Done again since' } }),
  ],
];
