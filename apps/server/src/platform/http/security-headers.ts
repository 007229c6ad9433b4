import { API_PREFIX } from '@wallet/contract';
import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

/** JSON is never rendered, so these few fixed headers are all that it needs. */
const API_HEADERS = Object.entries({
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
});

const addPageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The QR scanner is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      // React Native for Web writes its styles as it runs.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // With no referrer at all, browsers hide the origin of our own forms too.
  referrerPolicy: { policy: 'same-origin' },
  xFrameOptions: { action: 'deny' },
});

export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  if (!request.url.startsWith(API_PREFIX)) {
    return addPageHeaders(request.raw, reply.raw, () => done());
  }
  for (const [name, value] of API_HEADERS) reply.header(name, value);
  done();
};
