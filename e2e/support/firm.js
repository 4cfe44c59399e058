import { randomUUID } from 'node:crypto';
import { apiClient } from './api.js';
import { pdfFile, photoFile, planFile } from './files.js';
import { SETUP_TOKEN } from './server.js';

export const PASSWORD = 'correct horse battery';

const SLOTS_FILLED = { open: [], before_taken: ['before'], finished: ['before', 'after'] };

/**
 * Sets up an empty server, and gives its first planner (an admin) and ways to add records.
 * A user comes with their `password` and an `api` that calls as them.
 */
export async function setUpFirm(origin) {
  const anyone = apiClient(origin);
  const signedIn = ({ user, accessToken }) => ({
    ...user,
    password: PASSWORD,
    accessToken,
    api: apiClient(origin, accessToken),
  });
  const planner = signedIn(
    await anyone.post('/setup', {
      token: SETUP_TOKEN,
      name: 'First Planner',
      email: 'planner@example.com',
      password: PASSWORD,
    }),
  );
  const { api } = planner;
  let serial = 0;

  async function addUser({ role = 'technician', name = 'First Technician', ...fields } = {}) {
    const email = `${role}${(serial += 1)}@example.com`;
    const { inviteToken } = await api.post('/users/invite', { role, name, email, ...fields });
    return signedIn(
      await anyone.post('/auth/accept-invite', { token: inviteToken, password: PASSWORD }),
    );
  }

  const addOrganisation = (fields) =>
    api.post('/organisations', { name: 'Northgate Estates', ...fields });

  const addBuilding = (organisation, fields) =>
    api.post('/buildings', {
      organisationId: organisation.id,
      name: 'Mill House',
      street: '12 Canal Street',
      postcode: 'LS1 4AB',
      city: 'Leeds',
      ...fields,
    });

  const addPlan = async (building, { floorLabel = 'Ground floor', file } = {}) =>
    api.upload('/floor-plans', { buildingId: building.id, floorLabel }, file ?? (await planFile()));

  const addDocument = async (building, { file, ...fields } = {}) =>
    api.upload(
      '/documents',
      { buildingId: building.id, title: 'Annual inspection', category: 'report', ...fields },
      file ?? (await pdfFile()),
    );

  const addMaintenanceItem = (building, fields) =>
    api.post('/maintenance-items', {
      buildingId: building.id,
      name: 'Fire doors',
      intervalMonths: 12,
      ...fields,
    });

  const addProject = (building, fields) =>
    api.post('/projects', { buildingId: building.id, title: 'Riser sealing', ...fields });

  /** Logs an entry as the site's technician, with the photos that `status` calls for. */
  async function addEntry({ technician, project, plan }, { status = 'open', ...fields } = {}) {
    const address = `/entries/${randomUUID()}`;
    let entry = await technician.api.put(address, {
      projectId: project.id,
      updatedAt: new Date().toISOString(),
      floorPlanId: plan.id,
      x: 0.5,
      y: 0.5,
      type: 'penetration',
      element: 'wall',
      fireRatingMin: 60,
      ...fields,
    });
    for (const slot of SLOTS_FILLED[status]) {
      const photo = await photoFile({ seed: (serial += 1) });
      const taken = { capturedAt: new Date().toISOString() };
      ({ entry } = await technician.api.upload(`${address}/photos/${slot}`, taken, photo));
    }
    return entry;
  }

  /** A client's building with one plan, and a project there assigned to a new technician. */
  async function addSite() {
    const technician = await addUser();
    const organisation = await addOrganisation();
    const building = await addBuilding(organisation);
    const plan = await addPlan(building);
    const project = await addProject(building, { technicianId: technician.id });
    return { technician, organisation, building, plan, project };
  }

  return {
    planner,
    addUser,
    addOrganisation,
    addBuilding,
    addPlan,
    addDocument,
    addMaintenanceItem,
    addProject,
    addEntry,
    addSite,
  };
}
