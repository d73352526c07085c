import { multipart } from '../../support/client';

/** Every operation in the server's OpenAPI document, named like `GET /orders/{id}`. */
export async function readOperations(world) {
  const { paths } = await world.anyone.ok.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => ({
      ...described,
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
    })),
  );
}

function fieldsIn(schema, place) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => fieldsIn(variant, place));
  const inner = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ place, schema }, ...inner.flatMap(([key, part]) => fieldsIn(part, [...place, key]))];
}

/** Each form that each input may take, with its place in a request: `['body', 'tests', 0]`. */
export function inputsOf({ parameters = [], requestBody }) {
  const part = { path: 'params', query: 'query', header: 'headers' };
  return [
    ...parameters.flatMap((each) => fieldsIn(each.schema, [part[each.in], each.name])),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      fieldsIn(schema, ['body']),
    ),
  ];
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

function asPairs(fields) {
  const given = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return given.map(([name, value]) => [name, asText(value)]);
}

export function addressOf({ path }, { params, query }) {
  const filled = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(asText(params[name] ?? '')),
  );
  return `${filled}?${new URLSearchParams(asPairs(query))}`;
}

/** Sends a request given as `{ params, query, headers, body, file }`. */
export function send(caller, operation, request) {
  const { body, file, headers } = request;
  return caller[operation.method](
    addressOf(operation, request),
    file ? multipart(file, 'upload', Object.fromEntries(asPairs(body))) : JSON.stringify(body),
    Object.fromEntries(asPairs(headers).map(([name, value]) => [name, encodeURIComponent(value)])),
  );
}
