import { expect } from 'vitest';
import { createClient } from '../support/client';
import { test } from '../support/fixtures';
import { addressOf, inputsOf, readOperations, send } from './support/operations';
import { recordsOf } from './support/records';
import { ANYONE, fillLab, routes } from './support/routes';

const otherLab = () => ({
  name: 'Harbour Pathology',
  owner: { name: 'Farah Khan', email: `${crypto.randomUUID()}@harbour.example` },
});

/** A digest of every row of every table. */
async function everythingStored(world) {
  return world.sql(`select table_name, md5(query_to_xml(
      format('select sum(hashtext(row::text)) from %I row', table_name), false, false, '')::text)
    from information_schema.tables where table_schema = 'public' order by 1`);
}

/** Asks once, without signing in again after a 401. The event stream never ends, so only its status is read. */
async function ask(world, caller, operation, request) {
  if (operation.path !== '/events')
    return send(createClient(world.url, caller.token()), operation, request);
  const headers = { Authorization: `Bearer ${caller.token()}` };
  const response = await fetch(world.url + addressOf(operation, request), { headers });
  return {
    status: response.status,
    body: await (response.ok ? response.body.cancel() : response.json()),
  };
}

function refusalFor(name, { who, namesRecord }) {
  if (who.includes(name)) return null;
  const isStaff = name !== 'network' && name !== 'nobody';
  if (!isStaff || !who.includes('owner')) return '401 UNAUTHENTICATED';
  if (name !== 'stranger') return '403 ROLE_FORBIDDEN';
  return namesRecord ? '404 NOT_FOUND' : null;
}

test('every route in the OpenAPI document has a stated expectation', async ({ world }) => {
  const names = (await readOperations(world)).map(({ name }) => name);
  expect(names.sort()).toEqual(Object.keys(routes).sort());
});

test("every route answers each role, another lab's owner, the network and nobody as stated", async ({
  world,
  lab,
}) => {
  const make = recordsOf(world, lab);
  const { owner: stranger } = await world.createLab(otherLab());
  const callers = { ...lab, stranger, network: world.network, nobody: world.anyone };
  const traces = new RegExp(`Meera|Anita|Sunrise|"${lab.id}"|${lab.owner.id}|"receiptNo":"`);

  for (const operation of await readOperations(world)) {
    const route = routes[operation.name];
    const names = ['stranger', ...ANYONE];

    const refused = await route.request(make, lab.owner);
    const stored = await everythingStored(world);
    for (const name of names.filter((each) => refusalFor(each, route))) {
      const { status, body } = await ask(world, callers[name], operation, refused);
      expect
        .soft(`${status} ${body?.error?.code}`, `${operation.name} as ${name}`)
        .toBe(refusalFor(name, route));
    }
    expect.soft(await everythingStored(world), `${operation.name} refused`).toEqual(stored);

    for (const name of names.filter((each) => !refusalFor(each, route))) {
      const request =
        operation.method === 'get' ? refused : await route.request(make, lab[name] ?? lab.owner);
      const { status, body } = await ask(world, callers[name], operation, request);
      expect
        .soft(status, `${operation.name} as ${name}: ${body?.error?.message}`)
        .toBeLessThan(300);
      if (name === 'stranger' && route.who !== ANYONE) {
        expect.soft(JSON.stringify({ body }), operation.name).not.toMatch(traces);
      }
    }
  }
}, 180_000);

test("no list, filter or total of one lab moves with another lab's work", async ({
  world,
  lab,
}) => {
  const { owner: stranger } = await world.createLab(otherLab());
  const operations = await readOperations(world);
  const lists = operations.filter(
    ({ name, method, path, parameters = [] }) =>
      method === 'get' &&
      path !== '/events' &&
      routes[name].who !== ANYONE &&
      !parameters.some(({ required }) => required),
  );
  const known = { q: ['Meera'], staffId: [lab.technician.id] };

  async function seenByStranger() {
    const seen = {};
    for (const list of lists) {
      const filters = inputsOf(list).flatMap(({ place: [, name], schema }) =>
        (schema.enum ?? known[name] ?? []).map((value) => ({ [name]: value })),
      );
      for (const query of [{}, ...filters]) {
        const address = addressOf(list, { query });
        seen[address] = await stranger.ok.get(address);
      }
    }
    return seen;
  }

  world.clock.set(new Date().setUTCHours(6));
  const before = await seenByStranger();
  await fillLab(recordsOf(world, lab), operations);
  expect(await seenByStranger()).toEqual(before);
  expect(JSON.stringify(Object.values(before))).not.toMatch(/Meera|Anita|Sunrise/);
});
