import { accessOf } from '@bmf/rules/vocabulary';
import { AxiosHeaders } from 'axios';
import { ApiError } from './errors.js';
import { systemClock } from './systemClock.js';
import { createTransport } from './transport.js';

export { ApiError, isCancelled, OfflineError } from './errors.js';

// The server may render a drawing or a report before it answers.
const FILE_REPLY_MS = 180_000;
const UPLOAD_TOKEN_MARGIN_MS = 120_000;
const OPEN_PATHS = ['/health', '/setup', '/auth/login', '/auth/accept-invite'].map(
  (path) => `/api${path}`,
);

function expiryOf(accessToken) {
  const claims = accessToken.split('.')[1].replace(/-/g, '+').replace(/_/g, '/');
  return JSON.parse(atob(claims)).exp * 1000;
}

/** Each file comes after its own fields. */
function multipart(files) {
  const data = new FormData();
  for (const { name = 'file', fields = {}, part } of files) {
    for (const [field, value] of Object.entries(fields)) {
      if (value !== undefined && value !== null) data.append(field, String(value));
    }
    data.append(name, part);
  }
  return data;
}

/**
 * The app's one way to its server. Calls resolve to the reply's body, and reject with an ApiError
 * or an OfflineError. `tokens` belongs to one user; without it the client works signed out.
 * The last argument of a call takes `signal`, `headers`, `stallMs` and `replyMs`.
 */
export function createApiClient({
  origin,
  tokens,
  onSignedOut,
  onConnectivity,
  clock = systemClock,
  adapter,
}) {
  const { send, clockOffset } = createTransport({ origin, clock, adapter, onConnectivity });
  let refreshing = null;

  async function exchangeTokens({ refreshToken }) {
    // The person may sign out, or another tab refresh, while the request is under way.
    const isCurrent = () => tokens.get()?.refreshToken === refreshToken;
    try {
      const reply = await send({
        method: 'post',
        url: '/api/auth/refresh',
        data: { refreshToken },
      });
      if (isCurrent()) await tokens.set(reply);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Any other answer says nothing about the request that was waiting for the new token.
      if (![401, 403].includes(error.status)) throw new ApiError(503, error.body);
      if (!isCurrent()) return;
      onSignedOut?.();
      throw new ApiError(401, error.body);
    }
  }

  function refresh(stale) {
    if (tokens.get()?.refreshToken !== stale.refreshToken) return refreshing;
    refreshing ??= exchangeTokens(stale).finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  // A refresh brings the user's new role. Should it fail, the next reply asks for it again.
  function followRole(session, access) {
    if (session?.user && access !== accessOf(session.user)) Promise.allSettled([refresh(session)]);
  }

  const sendAs = (session, config) =>
    send({
      ...config,
      onAccess: (access) => followRole(session, access),
      headers: { ...config.headers, authorization: session && `Bearer ${session.accessToken}` },
    });

  async function request(config) {
    const session = OPEN_PATHS.includes(config.url) ? null : tokens?.get();
    try {
      return await sendAs(session, config);
    } catch (error) {
      if (!session || error.status !== 401) throw error;
      await refresh(session);
      return sendAs(tokens.get(), config);
    }
  }

  // On a device, a 401 that comes before the body has been read looks like a lost connection.
  async function refreshIfExpiring() {
    const session = tokens?.get();
    const deadline = clock.now() + (clockOffset() ?? 0) + UPLOAD_TOKEN_MARGIN_MS;
    if (session && expiryOf(session.accessToken) < deadline) await refresh(session);
  }

  const withBody =
    (method) =>
    (path, data = {}, options = {}) =>
      request({ ...options, method, url: `/api${path}`, data });
  const withQuery = (method) => (path, params, options) =>
    request({ ...options, method, url: `/api${path}`, params });

  return {
    get: withQuery('get'),
    delete: withQuery('delete'),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),

    /** A file's `part` is a Blob in a browser, `{ uri, name, type }` on a tablet. */
    async upload(path, files, { onProgress, ...options } = {}) {
      await refreshIfExpiring();
      return request({
        replyMs: FILE_REPLY_MS,
        ...options,
        method: 'post',
        url: `/api${path}`,
        data: multipart(files),
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
    },

    /** `url` is a path on this server, `/api` included. */
    async download(url, { onProgress, ...options } = {}) {
      const data = await request({
        replyMs: FILE_REPLY_MS,
        ...options,
        url,
        responseType: 'arraybuffer',
        onDownloadProgress({ loaded, total, event }) {
          const headers = AxiosHeaders.from(event?.target?.getAllResponseHeaders()).toJSON();
          onProgress?.({ loaded, total, headers });
        },
      });
      return new Uint8Array(data);
    },

    /** The server's time less this device's, in milliseconds; null before the first reply. */
    clockOffset,
  };
}
