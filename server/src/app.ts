import { OpenAPIHono } from '@hono/zod-openapi';
import { headerNames } from '@vialdesk/domain/contracts/endpoint';
import { checkHealth } from '@vialdesk/domain/contracts/health';
import { notFound, Refusal, refusalStatus } from '@vialdesk/domain/refusal';
import { sql } from 'drizzle-orm';
import { routePath } from 'hono/route';
import manifest from '../package.json' with { type: 'json' };
import { createAdmit } from './auth/admit';
import type { Deps } from './deps';
import { serveViewer } from './documents/viewer';
import { featureRoutes } from './features';
import { createApi, type Env } from './http/api';
import { explainFailure } from './http/failures';
import { serveWebApp } from './http/web-app';

export function createApp(deps: Deps): OpenAPIHono<Env> {
  const app = new OpenAPIHono<Env>();

  app.use(async (c, next) => {
    const started = performance.now();
    c.env.outgoing
      .setHeader(headerNames.serverTime, deps.clock().getTime())
      .setHeader('Cache-Control', 'no-store')
      .setHeader('X-Content-Type-Options', 'nosniff');
    await next();
    // The route's pattern, never its address: that holds searched names and signed links.
    const { method } = c.req;
    const ms = Math.round(performance.now() - started);
    const staffId = c.get('actor')?.id;
    deps.log.info({ method, route: routePath(c), status: c.res.status, ms, staffId }, 'request');
  });

  app.onError((err, c) => {
    const refusal = err instanceof Refusal ? err : explainFailure(err);
    const status = refusalStatus[refusal.code];
    if (status >= 500) deps.log.error({ err, route: routePath(c) }, 'request failed');
    return c.json(refusal.toBody(), status);
  });
  app.notFound((c) => c.json(notFound('Route').toBody(), 404));

  const api = createApi(app, deps, createAdmit(deps));
  api.handle(checkHealth, async () => {
    await deps.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  for (const addRoutes of featureRoutes) addRoutes(api, deps);

  for (const caller of ['staff', 'network']) {
    app.openAPIRegistry.registerComponent('securitySchemes', caller, {
      type: 'http',
      scheme: 'bearer',
    });
  }
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Vialdesk', version: manifest.version },
  });

  serveViewer(app);
  if (deps.webRoot) serveWebApp(app, deps.webRoot);
  return app;
}
