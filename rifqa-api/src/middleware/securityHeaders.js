import cors from 'cors';
import helmet from 'helmet';

const NONE = ["'none'"];
const SELF = "'self'";
const LOCKED_DIRECTIVES = {
  defaultSrc: NONE,
  baseUri: NONE,
  formAction: NONE,
  frameAncestors: NONE,
};

/** Headers of every response. Any origin may call: credentials are bearer tokens, not cookies. */
export function createApiHeaders() {
  return [
    helmet({ contentSecurityPolicy: { useDefaults: false, directives: LOCKED_DIRECTIVES } }),
    cors({ exposedHeaders: ['Retry-After', 'Content-Disposition', 'Date'], maxAge: 86_400 }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
}

export function createWebBuildPolicy() {
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...LOCKED_DIRECTIVES,
      // The QR decoder is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web inserts its style sheet at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'data:', 'blob:'],
      mediaSrc: [SELF],
      manifestSrc: [SELF],
      workerSrc: [SELF],
    },
  });
}
