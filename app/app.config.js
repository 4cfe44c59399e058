export default {
  name: 'Building Maintenance Field',
  slug: 'building-maintenance-field',
  scheme: 'bmf',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
};
