import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import type { Env } from '../http/api';
import { serverPath } from '../paths';

const load = createRequire(import.meta.url);
const MANIFEST = 'pdfjs-dist/package.json';

/** Serves the page in `server/viewer`, and pdf.js beside it, under `/viewer/`. */
export function serveViewer(app: OpenAPIHono<Env>): void {
  const { version } = load(MANIFEST) as { version: string };
  app.use(
    '/viewer/*',
    secureHeaders({
      // The page holds no session, so framing it gains nothing, wherever the app is served from.
      xFrameOptions: false,
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
      },
    }),
    compress(),
  );
  app.get(
    '/viewer/pdfjs/*',
    etag(),
    // Its files work only with others of the same version, so each is checked on every use.
    (c, next) => {
      c.header('Cache-Control', 'no-cache');
      c.header('ETag', `W/"${version}"`);
      return next();
    },
    serveStatic({
      root: dirname(load.resolve(MANIFEST)),
      rewriteRequestPath: (path) => path.slice('/viewer/pdfjs'.length),
    }),
  );
  app.get(
    '/viewer/*',
    serveStatic({
      root: serverPath('viewer'),
      rewriteRequestPath: (path) => path.slice('/viewer'.length),
    }),
  );
}
