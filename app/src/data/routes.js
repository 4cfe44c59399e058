const TECHNICIAN = ['technician'];
const PLANNER = ['planner'];
const CLIENT = ['client'];
const EVERYONE = ['technician', 'planner', 'client'];

/**
 * Every screen: its web address, who may open it and its code, loaded when first opened.
 * A `section` is a bottom tab; `tabs` are the addresses of a record's top tabs. Params that the
 * path does not name go in the query string.
 */
const ROUTES = [
  {
    name: 'MyProjects',
    path: 'my-projects',
    roles: TECHNICIAN,
    section: { title: 'screen.myProjects', icon: 'clipboard-text' },
    load: () => import('../screens/App/Work/MyProjectsScreen'),
  },
  {
    name: 'Projects',
    path: 'projects',
    roles: PLANNER,
    section: { title: 'screen.projects', icon: 'clipboard-text' },
    load: () => import('../screens/App/Projects/ProjectsScreen'),
  },
  {
    name: 'Organisations',
    path: 'organisations',
    roles: PLANNER,
    section: { title: 'screen.organisations', icon: 'domain' },
    load: () => import('../screens/App/Organisations/OrganisationsScreen'),
  },
  {
    name: 'HeldWork',
    path: 'held-work',
    roles: PLANNER,
    section: { title: 'screen.heldWork', icon: 'inbox-arrow-down' },
    load: () => import('../screens/App/HeldWork/HeldWorkScreen'),
  },
  {
    name: 'Users',
    path: 'users',
    roles: ['admin'],
    section: { title: 'screen.users', icon: 'account-group' },
    load: () => import('../screens/App/Users/UsersScreen'),
  },
  {
    name: 'ClientBuildings',
    path: 'buildings',
    roles: CLIENT,
    section: { title: 'screen.buildings', icon: 'office-building' },
    load: () => import('../screens/App/Portal/ClientBuildingsScreen'),
  },

  {
    name: 'ProjectDetail',
    path: 'projects/:projectId',
    roles: TECHNICIAN,
    load: () => import('../screens/App/Work/ProjectDetailScreen'),
  },
  {
    name: 'ProjectDetail',
    path: 'projects/:projectId',
    roles: PLANNER,
    load: () => import('../screens/App/Projects/PlannerProjectScreen'),
  },
  // Also takes floorPlanId, entryId and show. A swipe from the edge must pan the plan, not go back.
  {
    name: 'FloorPlan',
    path: 'projects/:projectId/plan',
    roles: EVERYONE,
    options: { gestureEnabled: false },
    load: () => import('../screens/App/Plans/FloorPlanScreen'),
  },
  {
    name: 'Logbook',
    path: 'projects/:projectId/logbook',
    roles: EVERYONE,
    load: () => import('../screens/App/Logbook/LogbookScreen'),
  },
  {
    name: 'EntryDetail',
    path: 'entries/:entryId',
    roles: EVERYONE,
    load: () => import('../screens/App/Logbook/EntryDetailScreen'),
  },
  {
    name: 'SyncStatus',
    path: 'sync',
    roles: TECHNICIAN,
    options: { presentation: 'transparentModal', animation: 'fade' },
    load: () => import('../screens/App/Work/SyncStatusScreen'),
  },

  {
    name: 'Buildings',
    path: 'organisations/:organisationId',
    roles: PLANNER,
    load: () => import('../screens/App/Buildings/BuildingsScreen'),
  },
  {
    name: 'BuildingDetail',
    path: 'buildings/:buildingId',
    roles: PLANNER,
    tabs: {
      FloorPlansTab: 'floor-plans',
      MaintenanceTab: 'maintenance',
      DocumentsTab: 'documents',
      ProjectsTab: 'projects',
    },
    load: () => import('../screens/App/Buildings/BuildingDetailScreen'),
  },
  {
    name: 'BuildingDetail',
    path: 'buildings/:buildingId',
    roles: CLIENT,
    tabs: { MaintenanceTab: 'maintenance', LogbookTab: 'logbook', DocumentsTab: 'documents' },
    load: () => import('../screens/App/Portal/ClientBuildingScreen'),
  },
  {
    name: 'RevisePlan',
    path: 'floor-plans/:floorPlanId',
    roles: PLANNER,
    load: () => import('../screens/App/Plans/RevisePlanScreen'),
  },
  {
    name: 'Document',
    path: 'documents/:documentId',
    roles: [...PLANNER, ...CLIENT],
    load: () => import('../screens/App/Documents/DocumentScreen'),
  },

  // With its id a form edits a record; without, it adds one.
  {
    name: 'OrganisationForm',
    path: 'organisation-form/:organisationId?',
    roles: PLANNER,
    load: () => import('../screens/App/Organisations/OrganisationFormScreen'),
  },
  {
    name: 'BuildingForm',
    path: 'building-form/:buildingId?',
    roles: PLANNER,
    load: () => import('../screens/App/Buildings/BuildingFormScreen'),
  },
  {
    name: 'ProjectForm',
    path: 'project-form/:projectId?',
    roles: PLANNER,
    load: () => import('../screens/App/Projects/ProjectFormScreen'),
  },
  {
    name: 'MaintenanceItemForm',
    path: 'maintenance-form/:itemId?',
    roles: PLANNER,
    load: () => import('../screens/App/Buildings/MaintenanceItemFormScreen'),
  },
  {
    name: 'UserForm',
    path: 'user-form/:userId?',
    roles: ['admin'],
    load: () => import('../screens/App/Users/UserFormScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'password',
    roles: EVERYONE,
    load: () => import('../screens/App/Users/ChangePasswordScreen'),
  },

  {
    name: 'SignIn',
    path: '',
    // Any other address waits here, and opens after signing in.
    alias: ['*'],
    roles: ['nobody'],
    load: () => import('../screens/Auth/SignInScreen'),
  },
  {
    name: 'Setup',
    path: 'setup',
    roles: ['nobody'],
    load: () => import('../screens/Auth/SetupScreen'),
  },
  {
    name: 'Invitation',
    path: 'invite',
    roles: ['nobody', ...EVERYONE],
    load: () => import('../screens/Auth/InvitationScreen'),
  },
];

export function routesFor(user) {
  const held = user ? [user.role, user.isAdmin && 'admin'] : ['nobody'];
  const routes = ROUTES.filter(({ roles }) => roles.some((role) => held.includes(role)));
  return {
    sections: routes.filter((route) => route.section),
    screens: routes.filter((route) => !route.section),
  };
}
