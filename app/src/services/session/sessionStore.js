import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deviceStorage } from './deviceStorage';

const SERVER_KEY = 'bmf.server';
const USER_KEY = 'bmf.user';
// One key a user, so that a tab never sends a request with the tokens of a later sign-in.
const sessionKey = (userId) => `bmf.session.${userId}`;

/** A browser talks to the server that served it; a tablet is told its server once. */
export const canChooseServer = Platform.OS !== 'web';

export const sessionStore = {
  /** `{ origin, sentryDsn? }`, with no origin on a new tablet. */
  server: () => ({
    origin: canChooseServer ? Constants.expoConfig?.extra?.serverUrl : location.origin,
    ...JSON.parse(deviceStorage.get(SERVER_KEY)),
  }),

  saveServer: (server) => deviceStorage.set(SERVER_KEY, JSON.stringify(server)),

  /** The server's last sign-in or refresh reply for that user, or null. */
  session: (userId = deviceStorage.get(USER_KEY)) =>
    userId ? JSON.parse(deviceStorage.get(sessionKey(userId))) : null,

  update: (session) => deviceStorage.set(sessionKey(session.user.id), JSON.stringify(session)),

  async begin(session) {
    await sessionStore.update(session);
    await deviceStorage.set(USER_KEY, session.user.id);
  },

  end: (userId) => deviceStorage.remove(sessionKey(userId)),
};
