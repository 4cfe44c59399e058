import { jpeg, ok, PASSWORD, planPicture, SETUP_TOKEN } from '../support/index.js';
import {
  ADMINS,
  all,
  ANYONE,
  HIDDEN,
  IN_SCOPE,
  OWN_CLIENT,
  OWN_CLIENT_WRITES,
  PLANNERS,
  SIGNED_IN,
} from './outcomes.js';
import { id } from './world.js';

const building = (w) => id(w.building);
const ofBuilding = ({ buildingId }) => ({ query: { buildingId } });
const session = async (w) => ({
  body: { refreshToken: (await w.signIn(w.former)).login.refreshToken },
});
const address = { street: '2 Quay Street', postcode: 'BS1 4DB', city: 'Bristol' };

async function pendingRevision(w) {
  const plan = await w.add.plan();
  return id(plan, { revision: (await w.add.revision(plan)).revision });
}

/** `[route, outcomes, (world) => a valid request]`. Words after a route's path are a remark. */
export const OFFICE_ROUTES = [
  ['GET /health', ANYONE],
  [
    'POST /setup',
    all(409),
    () => ({
      body: { token: SETUP_TOKEN, name: 'Eve', email: 'eve@example.com', password: PASSWORD },
    }),
  ],
  [
    'POST /auth/login',
    ANYONE,
    async (w) => {
      const { inviteToken, user } = await w.add.invitation();
      await ok(w.nobody.post('/auth/accept-invite', { token: inviteToken, password: PASSWORD }));
      return { body: { email: user.email, password: PASSWORD } };
    },
  ],
  ['POST /auth/refresh', ANYONE, session],
  ['POST /auth/logout', ANYONE, session],
  [
    'POST /auth/accept-invite',
    ANYONE,
    async (w) => ({ body: { token: (await w.add.invitation()).inviteToken, password: PASSWORD } }),
  ],
  [
    'POST /auth/password',
    SIGNED_IN,
    () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  ],

  ['GET /users', PLANNERS],
  ['GET /users/:id', PLANNERS, (w) => id(w.technician)],
  [
    'POST /users/invite',
    ADMINS,
    (w) => ({ body: { name: 'Ivy', email: w.add.newEmail(), role: 'planner', isAdmin: true } }),
  ],
  ['POST /users/:id/invite', ADMINS, (w) => id(w.former)],
  [
    'PATCH /users/:id',
    ADMINS,
    async (w) => id((await w.add.invitation()).user, { body: { role: 'planner', active: false } }),
  ],

  ['GET /organisations', SIGNED_IN],
  ['GET /organisations/:id', OWN_CLIENT, (w) => id(w.organisation)],
  ['POST /organisations', PLANNERS, () => ({ body: { name: 'Quay', contactLabel: 'Estates' } })],
  ['PATCH /organisations/:id', PLANNERS, (w) => id(w.organisation, { body: { name: 'Quay' } })],
  ['DELETE /organisations/:id', PLANNERS, (w) => id(w.add.organisation())],

  ['GET /buildings', SIGNED_IN],
  ['GET /buildings/:id', IN_SCOPE, building],
  [
    'POST /buildings',
    PLANNERS,
    (w) => ({ body: { ...address, name: 'Annexe', organisationId: w.organisation.id } }),
  ],
  ['PATCH /buildings/:id', PLANNERS, (w) => id(w.building, { body: address })],
  ['DELETE /buildings/:id', PLANNERS, (w) => id(w.addBuilding())],
  [
    'PUT /buildings/:id/floor-order',
    PLANNERS,
    async (w) => {
      const { items } = await ok(w.planner.get('/floor-plans', { buildingId: w.buildingId }));
      return id(w.building, { body: { ids: items.map((plan) => plan.id).reverse() } });
    },
  ],

  ['GET /floor-plans', SIGNED_IN],
  ['GET /floor-plans of a building', IN_SCOPE, ofBuilding],
  ['GET /floor-plans/:id', IN_SCOPE, (w) => id(w.plan)],
  [
    'POST /floor-plans',
    PLANNERS,
    async (w) => ({ form: w.samples.floor, file: await planPicture() }),
  ],
  ['PATCH /floor-plans/:id', PLANNERS, (w) => id(w.plan, { body: { floorLabel: 'Ground' } })],
  ['DELETE /floor-plans/:id', PLANNERS, (w) => id(w.add.plan())],
  ['GET /floor-plans/:id/pins', PLANNERS, (w) => id(w.plan)],
  ['GET /floor-plans/:id/revisions', PLANNERS, (w) => id(w.plan)],
  [
    'POST /floor-plans/:id/revisions',
    PLANNERS,
    async (w) => id(w.plan, { form: {}, file: await planPicture() }),
  ],
  ['POST /floor-plans/:id/revisions/:revision/apply', PLANNERS, pendingRevision],
  ['GET /floor-plans/:id/revisions/:revision/image', IN_SCOPE, (w) => id(w.plan, { revision: 1 })],
  ['GET /floor-plans/:id/revisions/:revision/image not yet applied', HIDDEN, pendingRevision],
  [
    'GET /floor-plans/:id/revisions/:revision/tiles/:index',
    IN_SCOPE,
    (w) => id(w.tiledPlan, { revision: 1, index: 0 }),
  ],

  ['GET /documents', SIGNED_IN],
  ['GET /documents of a building', IN_SCOPE, ofBuilding],
  ['GET /documents/:id', IN_SCOPE, (w) => id(w.document)],
  ['GET /documents/:id/file', IN_SCOPE, (w) => id(w.document)],
  ['POST /documents', PLANNERS, async (w) => ({ form: w.samples.paper, file: await jpeg() })],
  ['DELETE /documents/:id', PLANNERS, (w) => id(w.add.document())],

  ['GET /maintenance-items', SIGNED_IN],
  ['GET /maintenance-items of a building', IN_SCOPE, ofBuilding],
  ['GET /maintenance-items/:id', IN_SCOPE, (w) => id(w.item)],
  [
    'POST /maintenance-items',
    PLANNERS,
    (w) => ({ body: { ...w.samples.doors, lastDoneDate: '2026-01-31' } }),
  ],
  [
    'PATCH /maintenance-items/:id',
    PLANNERS,
    (w) => id(w.item, { body: { intervalMonths: 6, lastDoneDate: '2026-01-31' } }),
  ],
  ['DELETE /maintenance-items/:id', PLANNERS, (w) => id(w.add.item())],
  [
    'POST /maintenance-items/:id/flag',
    OWN_CLIENT_WRITES,
    (w) => id(w.item, { body: { comment: 'It sticks' } }),
  ],
  ['POST /maintenance-items/:id/clear-flag', PLANNERS, (w) => id(w.item)],
  [
    'POST /maintenance-items/:id/done',
    PLANNERS,
    (w) => id(w.item, { body: { date: '2026-01-31' } }),
  ],
];
