// Route options that say who may call. A route without one stops the server from starting.

const allow = (mayCall) => ({ config: { mayCall } });

export const roles = (...allowed) => allow((caller) => allowed.includes(caller.role));

export const PUBLIC = { config: { isPublic: true } };
export const SIGNED_IN = allow(() => true);
export const STAFF = roles('planner', 'technician');
export const PLANNERS = roles('planner');
export const ADMINS = allow((caller) => caller.isAdmin);
