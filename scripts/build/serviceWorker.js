import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes sw.js, which holds one whole build offline. Only a technician's browser registers it. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This also drops the default, which would skip the assets filed under node_modules.
    globIgnores: ['pdfjs/**'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    importScripts: ['swRoutes.js'],
    // The first install covers the open page. An update waits until the old build's tabs have
    // closed, since they still load their screens from the old cache.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The offline copy is incomplete: ${warnings.join(' ')}`);
}
