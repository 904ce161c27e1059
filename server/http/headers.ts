import type { FastifyHelmetOptions } from '@fastify/helmet';
import { API_HEADER, API_VERSION } from '../../contract/calls';

/** On every answer. JSON needs no more, and helmet costs time on each request. */
export function commonHeaders(https: boolean): Record<string, string> {
  return {
    [API_HEADER]: API_VERSION,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(https && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

const self = "'self'";

/** For the browser app and the pages: nothing loads from, or goes to, elsewhere. */
export const documentPolicy: FastifyHelmetOptions = {
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [self],
      // SQLite and the barcode reader are WebAssembly.
      scriptSrc: [self, "'wasm-unsafe-eval'"],
      workerSrc: [self, 'blob:'],
      // react-native-web writes its styles at run time.
      styleSrc: [self, "'unsafe-inline'"],
      imgSrc: [self, 'data:', 'blob:'],
      mediaSrc: [self, 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [self],
      frameAncestors: [self],
    },
  },
};
