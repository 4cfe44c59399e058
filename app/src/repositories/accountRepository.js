import { createApiClient } from '../services/api/client';
import { waitingOnThisDevice } from '../services/database/waitingOnThisDevice';
import { canChooseServer, sessionStore } from '../services/session/sessionStore';

const SIGN_IN_PATHS = {
  password: '/auth/login',
  setup: '/setup',
  invitation: '/auth/accept-invite',
};

export const accountRepository = {
  canChooseServer,
  server: sessionStore.server,
  cachedSession: sessionStore.session,
  waitingWork: waitingOnThisDevice,

  /** Asks the server at `origin` for its settings, and makes it this device's server. */
  async connect(origin) {
    const { sentryDsn } = await createApiClient({ origin }).get('/health');
    await sessionStore.saveServer({ origin, sentryDsn });
    return { origin, sentryDsn };
  },

  /** `way` is password, setup or invitation. */
  async signIn(origin, way, fields) {
    const session = await createApiClient({ origin }).post(SIGN_IN_PATHS[way], fields);
    await sessionStore.begin(session);
    return session;
  },

  /** The device forgets the tokens first, so that signing out never waits for a signal. */
  async signOut(origin, userId) {
    const { refreshToken } = sessionStore.session(userId) ?? {};
    await sessionStore.end(userId);
    // Out of signal the token cannot be revoked, but no copy of it is left.
    if (refreshToken)
      Promise.allSettled([createApiClient({ origin }).post('/auth/logout', { refreshToken })]);
  },

  apiFor(origin, userId, { onRefreshed, onSignedOut, onConnectivity }) {
    const tokens = {
      get() {
        const session = sessionStore.session(userId);
        // Another tab has signed out.
        if (!session) onSignedOut();
        return session;
      },
      async set(session) {
        await sessionStore.update(session);
        onRefreshed(session);
      },
    };
    return createApiClient({ origin, tokens, onSignedOut, onConnectivity });
  },

  /** For a call that answers with new tokens. */
  keepSession: sessionStore.update,
};
