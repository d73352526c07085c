import { expect } from 'vitest';
import { createClient, keyed } from '../support/client';
import { test } from '../support/fixtures';
import { addressOf, inputsOf, readOperations, send } from './support/operations';
import { recordsOf } from './support/records';
import { fillLab, routes } from './support/routes';

// Each field gets a NUL byte and one in five of the other values, or all with `BAD_INPUT=all`.
const STRIDE = process.env.BAD_INPUT === 'all' ? 1 : 5;
const NUL = 'ab\0c';

const wrongTypes = [undefined, null, true, [[]], { toString: null }];
const texts = ['', ' ', NUL, 'ab\ud800c', '__proto__', `'"%_\\,{}/../`, '\u200b\u0301\u202e😀'];
const numbers = [
  0,
  -1,
  0.001,
  2 ** 31,
  1e15,
  1e308,
  1e-320,
  '9999999999.99',
  '9'.repeat(20),
  'NaN',
];
const days = ['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '275760-09-14'];
const instants = [
  ...days.map((day) => `${day}T23:59:59.999999999-23:59`),
  '2000-01-01T00:00:00+23:59',
  '2027-01-01T24:00:60Z',
];

function badValuesFor({ type, format, maxLength = 1, enum: choices = [] }) {
  if (format === 'date') return [...days, NUL];
  if (format === 'date-time') return [...instants, NUL];
  if (/number|integer/.test(type)) return numbers;
  if (choices.length > 0) return ['constructor', NUL];
  if (!/string/.test(type)) return [];
  // The last letter grows when it is normalised.
  return [...texts, 'x'.repeat(maxLength + 1), '\u0958'.repeat(Math.min(maxLength, 1000))];
}

function replaced(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(whole ?? [])] : { ...whole };
  return Object.assign(copy, { [key]: replaced(copy[key], deeper, value) });
}

const callerFor = ({ world, lab }, { name }) =>
  routes[name].who.includes('owner') ? lab.owner : world.network;

function expectNoFailure({ status, body }, ...sent) {
  const isClear = status < 400 || Buffer.isBuffer(body) || Boolean(body.error.message);
  if (status >= 500 || !isClear) expect.soft(status, JSON.stringify(sent).slice(0, 200)).toBe(422);
}

test('every string, list and number on input has a stated limit', async ({ world }) => {
  const isBounded = ({ type, format, ...limits }) => {
    if (/array/.test(type)) return 'maxItems' in limits;
    if (/number|integer/.test(type)) return 'minimum' in limits && 'maximum' in limits;
    if (!/string/.test(type)) return type !== undefined;
    if (format === 'binary') return /At most \d+ bytes/.test(limits.description);
    return 'maxLength' in limits || 'enum' in limits || /^(date|date-time|uuid)$/.test(format);
  };
  const unbounded = (await readOperations(world)).flatMap((operation) =>
    inputsOf(operation)
      .filter(({ schema }) => !isBounded(schema))
      .map(({ place, schema }) => `${operation.name} ${place.join('.')} ${JSON.stringify(schema)}`),
  );
  expect(unbounded).toEqual([]);
});

test('no bad value in any field of a valid request makes the server fail', async ({
  world,
  lab,
}) => {
  const make = recordsOf(world, lab);
  const statuses = new Set();
  let turn = 0;
  for (const operation of await readOperations(world)) {
    const fresh = () => routes[operation.name].request(make, lab.owner);
    let valid = await fresh();
    const tried = new Set();
    for (const { place, schema } of inputsOf(operation)) {
      const isNew = !tried.has(String(place));
      tried.add(String(place));
      for (const value of [...(isNew ? wrongTypes : []), ...badValuesFor(schema)]) {
        if (turn++ % STRIDE && value !== NUL) continue;
        const request = replaced({ ...valid, headers: keyed() }, place, value);
        const answer = await send(callerFor(make, operation), operation, request);
        expectNoFailure(answer, operation.name, place, value);
        statuses.add(answer.status);
        if (answer.status === 401) await world.sql('delete from rate_limits');
        // A write that went through has used up its record, and the next would stop short.
        if (answer.status < 300 && operation.method !== 'get') valid = await fresh();
      }
    }
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 404, 422]));
}, 300_000);

test('no forged cursor makes a list fail', async ({ world, lab }) => {
  const make = recordsOf(world, lab);
  const operations = await readOperations(world);
  // Two months of entries give the lists by day and by month a second page.
  world.clock.advanceMinutes(-40 * 24 * 60);
  await make.payment();
  world.clock.reset();
  await fillLab(make, operations);
  await fillLab(make, operations);

  const isPaged = ({ parameters }) => parameters?.some(({ name }) => name === 'cursor');
  for (const { path } of operations.filter(isPaged)) {
    const { nextCursor } = await lab.owner.ok.get(`${path}?limit=1`);
    expect(nextCursor, path).toEqual(expect.any(String));
    const key = JSON.parse(Buffer.from(nextCursor, 'base64url'));
    const places = Array.isArray(key) ? key.map((_, place) => [place]) : [[]];
    for (const place of places) {
      for (const value of [null, {}, ...texts, ...numbers, ...days, ...instants]) {
        const forged = JSON.stringify(replaced(key, place, value));
        const cursor = Buffer.from(forged).toString('base64url');
        expectNoFailure(await lab.owner.get(`${path}?cursor=${cursor}`), path, forged);
      }
    }
  }
});

test('broken or oversized JSON and multipart are refused by every route that takes a body', async ({
  world,
  lab,
}) => {
  const make = recordsOf(world, lab);
  const [JSON_TYPE, FORM] = ['application/json', 'multipart/form-data; boundary=b'];
  const part = (disposition) =>
    `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n%PDF-`;
  const file = part('name="file"; filename="a.pdf"');
  const bodies = [
    [JSON_TYPE, '{"reason": "oth'],
    [JSON_TYPE, '\0'],
    [JSON_TYPE, '['.repeat(100_000) + ']'.repeat(100_000)],
    [FORM, file],
    [FORM, `${file}\r\n--b\r\nbroken`],
    [FORM, `${part('name="file"')}\r\n--b--`],
    [FORM, `${part('name="file"; filename="\0"')}\r\n--b--`],
    [FORM, `${file}\r\n${file}\r\n--b--`],
    ['multipart/form-data', `${file}\r\n--b--`],
    ['application/x-www-form-urlencoded', 'file=%E0%A4'],
  ];

  for (const operation of (await readOperations(world)).filter((each) => each.requestBody)) {
    const valid = await routes[operation.name].request(make, lab.owner);
    const caller = createClient(world.url, callerFor(make, operation).token());
    const sendRaw = (type, text) =>
      caller[operation.method](addressOf(operation, valid), text, {
        ...keyed(),
        'Content-Type': type,
      });
    for (const [type, text] of bodies) {
      const { status } = await sendRaw(type, text);
      expect.soft(status, `${operation.name} ${text.slice(0, 99)}`).toBe(422);
    }
    const tooLarge = await sendRaw(FORM, 'x'.repeat(valid.file ? 11e6 : 600_000));
    expect.soft(tooLarge.status, operation.name).toBe(413);

    const deep = `,"extra":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
    const padded = JSON.stringify({ ...valid.body, more: 1 }).replace(/}$/, deep);
    expectNoFailure(await sendRaw(JSON_TYPE, padded), operation.name, 'deeply nested');
  }
});
