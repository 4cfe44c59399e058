export const OK = 'success';

/** What each of the eight callers gets. The client and the technician are the site's own. */
const given = (otherClient, client, otherTechnician, technician, planner = OK) => ({
  ...{ nobody: 401, deactivated: 401 },
  ...{ otherClient, client, otherTechnician, technician, planner },
  admin: OK,
});

export const all = (outcome) =>
  Object.fromEntries(Object.keys(given()).map((caller) => [caller, outcome]));

export const ANYONE = all(OK);
export const SIGNED_IN = given(OK, OK, OK, OK);
export const IN_SCOPE = given(404, OK, 404, OK);
export const OWN_CLIENT = given(404, OK, 404, 404);
export const OWN_CLIENT_WRITES = given(404, OK, 403, 403);
export const OWN_TECHNICIAN = given(403, 403, 404, OK);
export const STAFF = given(403, 403, OK, OK);
export const HIDDEN = given(404, 404, 404, 404);
export const PLANNERS = given(403, 403, 403, 403);
export const ADMINS = given(403, 403, 403, 403, 403);
export const TECHNICIANS = { ...given(403, 403, OK, OK, 403), admin: 403 };
