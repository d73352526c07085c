import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { Env } from './api';

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED = /^\/app\/(_expo|assets)\//;

/** Serves the app's browser build under `/app/`. Any other path there is one of its screens. */
export function serveWebApp(app: OpenAPIHono<Env>, root: string): void {
  app.get('/', (c) => c.redirect('/app/'));
  app.get(
    '/app/*',
    secureHeaders({
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
    compress(),
    async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED.test(c.req.path);
      c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root, rewriteRequestPath: (path) => path.slice('/app'.length) }),
    (c, next) => (HASHED.test(c.req.path) ? Promise.resolve(c.notFound()) : next()),
    serveStatic({ path: join(root, 'index.html') }),
  );
}
