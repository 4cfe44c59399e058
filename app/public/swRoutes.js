// Part of the service worker. It never answers an API request, yet would hold each upload's body
// in memory until it collected garbage, so browsers that can are told to send them straight on.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' });
});
