import { everyPage } from './everyPage';

function resource(api, path) {
  return {
    list: (filters) => api.get(path, filters),
    all: (filters) => everyPage(api, path, filters),
    get: (id) => api.get(`${path}/${id}`),
    create: (fields) => api.post(path, fields),
    update: ({ id, ...fields }) => api.patch(`${path}/${id}`, fields),
    remove: (id) => api.delete(`${path}/${id}`),
  };
}

/** The records that the office keeps. Each call takes one argument, as a mutation does. */
export function createOfficeRepositories(api) {
  const step =
    (path, name) =>
    ({ id, ...fields }) =>
      api.post(`${path}/${id}/${name}`, fields);
  return {
    organisations: resource(api, '/organisations'),
    buildings: resource(api, '/buildings'),
    maintenanceItems: {
      ...resource(api, '/maintenance-items'),
      flag: step('/maintenance-items', 'flag'),
      clearFlag: step('/maintenance-items', 'clear-flag'),
      recordDone: step('/maintenance-items', 'done'),
    },
    projects: {
      ...resource(api, '/projects'),
      assign: (fields) => api.post('/projects/assign', fields),
      reopen: step('/projects', 'reopen'),
    },
    users: {
      ...resource(api, '/users'),
      create: (fields) => api.post('/users/invite', fields),
      inviteAgain: step('/users', 'invite'),
      changePassword: (fields) => api.post('/auth/password', fields),
    },
  };
}
