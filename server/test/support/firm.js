import { randomUUID } from 'node:crypto';
import { DEFAULT_DETAILS } from '#rules/entrySchemas';
import { createApp } from '../../app.js';
import { openDatabase } from '../../database/open.js';
import { memoryFiles } from '../../files/memoryFiles.js';
import { callerFor, injecting, ok } from './callers.js';
import { freshDatabase } from './database.js';
import { jpeg, planPicture } from './pictures.js';

export const PASSWORD = 'correct horse battery';
export const SETUP_TOKEN = 'test-setup-token';

/** Runs with real time, and a test can move it on. */
function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += ms;
    },
  };
}

/** The real app on an empty database. `prepare(app)` may add hooks before it is ready. */
export async function startApp(options = {}) {
  const { files = memoryFiles(), clock = movableClock(), fastifyOptions, file, prepare } = options;
  const settings = {
    publicUrl: 'https://field.example',
    timeZone: 'Europe/London',
    setupToken: SETUP_TOKEN,
    ...options.settings,
  };
  const { location, drop } = await freshDatabase(file);
  const db = await openDatabase(location);
  const app = await createApp({ db, files, settings, clock, fastifyOptions });
  await prepare?.(app);
  await app.ready();
  async function close() {
    await app.close();
    await db.destroy();
    await drop();
  }
  return { app, db, files, clock, settings, location, transport: injecting(app), close };
}

/** Sets up an empty server through its routes, and gives its people and ways to add records. */
export async function staffFirm(transport, clock = Date) {
  const nobody = callerFor(transport);
  const as = (login) => callerFor(transport, login);
  const first = { token: SETUP_TOKEN, name: 'Ada Admin', email: 'ada@firm.example' };
  const admin = as(await ok(nobody.post('/setup', { ...first, password: PASSWORD })));

  async function addUser(name, role, more = {}) {
    const email = `${name.split(' ')[0].toLowerCase()}@firm.example`;
    const { inviteToken } = await ok(admin.post('/users/invite', { name, email, role, ...more }));
    const acceptance = { token: inviteToken, password: PASSWORD };
    return as(await ok(nobody.post('/auth/accept-invite', acceptance)));
  }

  const organisation = await ok(admin.post('/organisations', { name: 'Harbour Trust' }));
  const otherOrganisation = await ok(admin.post('/organisations', { name: 'Orchard Homes' }));
  const [planner, technician, otherTechnician, client, otherClient] = await Promise.all([
    addUser('Petra Planner', 'planner'),
    addUser('Tom Technician', 'technician'),
    addUser('Uma Technician', 'technician'),
    addUser('Cleo Client', 'client', { organisationId: organisation.id }),
    addUser('Otto Client', 'client', { organisationId: otherOrganisation.id }),
  ]);

  /** A stamp `ms` from the server's present. */
  const stamp = (ms = 0) => new Date(clock.now() + ms).toISOString();

  const address = { street: '1 Quay Street', postcode: 'BS1 4DB', city: 'Bristol' };
  const addBuilding = (fields) => {
    const building = { organisationId: organisation.id, name: 'Harbour House', ...address };
    return ok(planner.post('/buildings', { ...building, ...fields }));
  };

  const addPlan = async (building, floorLabel = 'Ground') => {
    const fields = { buildingId: building.id, floorLabel };
    return ok(planner.upload('/floor-plans', fields, await planPicture(), 'plan.png'));
  };

  const addProject = (building, fields) => {
    const project = { buildingId: building.id, title: 'Riser seals', technicianId: technician.id };
    return ok(planner.post('/projects', { ...project, ...fields }));
  };

  /** A building with a plan and a project, which is assigned to `technician` unless told. */
  async function addSite(projectFields) {
    const building = await addBuilding();
    const plan = await addPlan(building);
    return { building, plan, project: await addProject(building, projectFields) };
  }

  /** The body of a first PUT on a site. */
  const newEntry = ({ project, plan }, fields) => ({
    ...DEFAULT_DETAILS,
    projectId: project.id,
    floorPlanId: plan.id,
    x: 0.25,
    y: 0.5,
    updatedAt: stamp(),
    ...fields,
  });

  const addEntry = (site, fields, by = technician) =>
    ok(by.put(`/entries/${randomUUID()}`, newEntry(site, fields)));

  /** Resolves to the whole reply. `bytes` defaults to a new picture. */
  const sendPhoto = async (entry, slot, { bytes, ...fields } = {}, by = technician) => {
    const path = `/entries/${entry.id}/photos/${slot}`;
    return by.upload(path, { capturedAt: stamp(), ...fields }, bytes ?? (await jpeg()));
  };

  async function addFinishedEntry(site, fields, by = technician) {
    const entry = await addEntry(site, fields, by);
    await ok(sendPhoto(entry, 'before', {}, by));
    return (await ok(sendPhoto(entry, 'after', {}, by))).entry;
  }

  const signIn = async ({ email }, password = PASSWORD) =>
    as(await ok(nobody.post('/auth/login', { email, password })));

  return {
    ...{ nobody, admin, planner, technician, otherTechnician, client, otherClient },
    ...{ organisation, otherOrganisation, as, signIn, stamp, newEntry, sendPhoto },
    ...{ addUser, addBuilding, addPlan, addProject, addSite, addEntry, addFinishedEntry },
  };
}

/** The real app with a staffed firm. Call `close()` when done. */
export async function startFirm(options) {
  const started = await startApp(options);
  return { ...started, ...(await staffFirm(started.transport, started.clock)) };
}
