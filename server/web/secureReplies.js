import helmet from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";
const YEAR_SECONDS = 365 * 24 * 60 * 60;

const contentPolicy = (sentryDsn) => ({
  defaultSrc: [NONE],
  // SQLite and the picture decoders are WebAssembly. No JavaScript is inline or evaluated.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web and expo-font write their style sheets as the app runs.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
  workerSrc: [SELF],
  manifestSrc: [SELF],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
});

export async function secureReplies(app, { tls, trustProxy, sentryDsn }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(sentryDsn) },
    strictTransportSecurity: Boolean(tls || trustProxy) && {
      maxAge: YEAR_SECONDS,
      // The firm's other hosts are not this server's to bind.
      includeSubDomains: false,
    },
    xFrameOptions: { action: 'deny' },
  });
}
