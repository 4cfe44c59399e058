// Loaded on demand, because only a technician's device needs SQLite.

export async function openTablet(options) {
  return (await import('../services/database/openTablet')).openTablet(options);
}

export async function handIn(options) {
  return (await import('../services/database/handIn')).handIn(options);
}
