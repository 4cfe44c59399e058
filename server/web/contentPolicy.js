const SELF = "'self'";
const NONE = "'none'";

/** The web app's content security policy. Its tokens lie in the browser's storage. */
export const contentPolicy = ({ sentryDsn }) => ({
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
