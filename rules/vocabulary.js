export const ROLES = ['technician', 'planner', 'client'];
export const PROJECT_STATUSES = ['draft', 'assigned', 'in_progress', 'done'];
export const ENTRY_STATUSES = ['open', 'before_taken', 'finished'];
export const ENTRY_TYPES = ['penetration', 'modification', 'other'];
export const ELEMENTS = ['wall', 'floor', 'ceiling'];
export const FIRE_RATINGS = [30, 60, 90, 120];
export const SLOTS = ['before', 'after'];
export const PHOTO_SOURCES = ['camera', 'library'];
export const DOCUMENT_CATEGORIES = ['report', 'certificate', 'drawing', 'other'];

/** What decides a user's screens, as the API's replies carry it. */
export const accessOf = ({ role, isAdmin }) => (isAdmin ? 'admin' : role);
