import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../web', import.meta.url));

// There is no upgrade-insecure-requests, which would break a trial reached over a LAN.
const POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
  imgSrc: ["'self'", 'data:'],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
};

/** Serves the app's web build at `/`, and its screens under `/app/`. Without a build, none is found. */
export async function web(app, { webRoot = WEB_BUILD, limit }) {
  const hashed = ['_expo/static/', 'assets/'].map((folder) => join(webRoot, folder));
  const caching = (path) =>
    hashed.some((folder) => path.startsWith(folder))
      ? 'public, max-age=31536000, immutable'
      : 'no-cache';

  if (limit) app.addHook('onRequest', limit);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(serveStatic, {
    root: webRoot,
    preCompressed: true,
    dotfiles: 'ignore',
    acceptRanges: false,
    // Both come from a file's size and time, which two releases of index.html can share.
    etag: false,
    lastModified: false,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', caching(path));
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.get('/app/*', { schema: { hide: true } }, (request, reply) => reply.sendFile('index.html'));
}
