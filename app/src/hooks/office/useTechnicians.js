import { useAllRecords } from './useRecords';

/** Whoever can be given a project, each with their `openProjectCount`. */
export const useActiveTechnicians = () =>
  useAllRecords('users', { role: 'technician', active: true });
