import type { RouteConfig } from '@hono/zod-openapi';
import { headerNames, type Endpoint } from '@vialdesk/domain/contracts/endpoint';
import { rolesThatCan } from '@vialdesk/domain/permissions';
import { errorBodySchema } from '@vialdesk/domain/refusal';
import { z } from 'zod';

const binary = z.string().meta({ format: 'binary' });

export const writeHeaders = z.object({
  [headerNames.idempotencyKey]: z
    .guid('Must be a UUID.')
    .optional()
    .describe('A replay with the same key returns the first answer'),
});

function requestBody({ body, upload }: Endpoint): NonNullable<RouteConfig['request']>['body'] {
  if (!upload) return body && { content: { 'application/json': { schema: body } } };
  const file = z.object({ file: binary.describe(`At most ${upload.maxBytes} bytes`) });
  return { content: { 'multipart/form-data': { schema: body ? file.and(body) : file } } };
}

/** An endpoint's entry in the OpenAPI document. */
export function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, alsoNetwork, params, query, response, file } = endpoint;
  const forStaff = access !== 'public' && access !== 'network';
  const content = {
    ...(response && { 'application/json': { schema: response } }),
    ...(file && { [file]: { schema: binary } }),
  };
  return {
    method,
    path,
    summary,
    description: forStaff ? `Roles: ${rolesThatCan(access).join(', ')}.` : undefined,
    security: [
      ...(forStaff ? [{ staff: [] }] : []),
      ...(access === 'network' || alsoNetwork ? [{ network: [] }] : []),
    ] as RouteConfig['security'],
    request: {
      params,
      query,
      headers: forStaff && method !== 'get' ? writeHeaders : undefined,
      body: requestBody(endpoint),
    },
    responses: {
      [response || file ? 200 : 204]: { description: 'Done', content },
      default: {
        description: 'Refused',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}
