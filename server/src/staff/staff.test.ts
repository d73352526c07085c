import { describe, expect } from 'vitest';
import { createClient } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';
import { signInByCode } from '../../../test/support/lab';

const password = 'rack of nine tubes';
const edit = (owner, member, fields) => owner.patch(`/staff/${member.id}`, fields);
const me = (world, token) => createClient(world.url, token).get('/me');
const login = (world, identifier) => world.anyone.post('/auth/login', { identifier, password });

test('a new member is invited once, and listed by name with the active first', async ({
  world,
  lab,
}) => {
  const added = await lab.owner.ok.post('/staff', {
    name: ' bela  Shah ',
    role: 'technician',
    email: ' Bela@Lab.example',
    phone: '098450-22222',
    qualification: 'MD Pathology',
    registrationNo: '',
  });
  expect(added).toMatchObject({
    name: 'bela Shah',
    labId: lab.id,
    active: true,
    email: 'bela@lab.example',
    phone: '+919845022222',
    qualification: 'MD Pathology',
    registrationNo: null,
  });
  await Promise.all([world.sweep(), world.sweep()]);
  expect(world.mailbox.messages.filter(({ to }) => to === added.email)).toMatchObject([
    { subject: 'Join Sunrise Diagnostics on Vialdesk', text: expect.stringContaining(world.url) },
  ]);

  await edit(lab.owner, lab.technician, { active: false });
  const first = await lab.owner.ok.get('/staff?limit=2');
  const second = await lab.owner.ok.get(`/staff?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Anita Rao',
    'bela Shah',
    'Priya Shetty',
    'Arun Nair',
  ]);
  expect(second.nextCursor).toBeNull();
});

test('without SMS, everybody needs an email', async ({ lab }) => {
  const phoneOnly = { name: 'Bela', role: 'owner', phone: '9845033333' };
  expect((await lab.owner.post('/staff', phoneOnly)).body.error.field).toBe('email');
  expect((await edit(lab.owner, lab.technician, { email: null })).status).toBe(422);
});

test('a new role counts from the next request', async ({ lab }) => {
  expect((await lab.technician.get('/staff')).body.error.code).toBe('ROLE_FORBIDDEN');
  await edit(lab.owner, lab.technician, { role: 'owner' });
  expect((await lab.technician.get('/staff')).status).toBe(200);
});

test('deactivation shuts every door, and reactivation revives no old sign-in', async ({
  world,
  lab,
}) => {
  const { technician } = lab;
  await technician.ok.post('/me/password', { password });
  const tokens = (await login(world, technician.email)).body;
  await edit(lab.owner, technician, { active: false });
  for (const answer of [
    await me(world, tokens.accessToken),
    await world.anyone.post('/auth/refresh', tokens),
    await login(world, technician.email),
  ]) {
    expect([answer.status, answer.body.error.code]).toEqual([403, 'DEACTIVATED']);
  }

  await edit(lab.owner, technician, { active: true });
  expect((await me(world, tokens.accessToken)).status).toBe(401);
  expect((await login(world, technician.email)).status).toBe(200);
});

test('a lab keeps one active owner, even when two step down at once', async ({ lab }) => {
  expect((await edit(lab.owner, lab.owner, { role: 'technician' })).status).toBe(409);
  expect((await edit(lab.owner, lab.owner, { active: false })).status).toBe(409);

  const partner = await lab.addStaff('Vikram Rao', 'owner');
  const answers = await Promise.all([
    edit(lab.owner, lab.owner, { active: false }),
    edit(partner, partner, { role: 'frontdesk' }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('correcting an email locks out whoever read the old one', async ({ world, lab }) => {
  const { technician } = lab;
  await technician.ok.post('/me/password', { password });
  await edit(lab.owner, technician, { email: 'arun@right.example' });

  expect((await me(world, technician.token())).status).toBe(401);
  expect((await login(world, technician.email)).status).toBe(401);
  expect((await login(world, 'arun@right.example')).status).toBe(401);
  const { accessToken } = await signInByCode(world, 'arun@right.example');
  expect((await me(world, accessToken)).body.staff.id).toBe(technician.id);
});

test("adding a former member brings their record back, but not under another's name", async ({
  lab,
}) => {
  const { id, name, email } = lab.frontdesk;
  await edit(lab.owner, { id }, { active: false });
  const back = await lab.owner.ok.post('/staff', { name, email, role: 'technician' });
  expect(back).toMatchObject({ id, active: true, role: 'technician' });

  await edit(lab.owner, { id }, { active: false });
  const next = await lab.owner.ok.post('/staff', { name: 'Sameer', email, role: 'frontdesk' });
  expect(next.id).not.toBe(id);
  const clash = await edit(lab.owner, { id }, { active: true });
  expect(clash.body.error.message).toBe('This email belongs to Sameer.');
});

describe('between labs', () => {
  test("another lab's active staff cannot be added, claimed, read or changed", async ({
    world,
    lab,
  }) => {
    const { owner } = await world.createLab();
    await edit(lab.owner, lab.technician, { phone: '9845044444' });
    const person = { name: 'Someone', role: 'technician', email: 'someone@lab.example' };

    for (const taken of [{ email: lab.technician.email }, { phone: '+91 98450 44444' }]) {
      const added = await owner.post('/staff', { ...person, ...taken });
      expect(added.status).toBe(409);
      expect(added.body.error.message).not.toMatch(/Arun|Sunrise/);
      expect((await edit(owner, owner, taken)).status).toBe(409);
    }
    expect((await owner.get(`/staff/${lab.technician.id}`)).status).toBe(404);
    expect((await edit(owner, lab.technician, { active: false })).status).toBe(404);
    expect((await owner.ok.get(`/lab/changes?staffId=${lab.technician.id}`)).items).toEqual([]);
  });

  test('of two labs adding one person at once, one is refused', async ({ world, lab }) => {
    const person = { name: 'Wanted', role: 'technician', email: 'wanted@lab.example' };
    const labs = [lab, await world.createLab()];
    const answers = await Promise.all(labs.map(({ owner }) => owner.post('/staff', person)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('once a person has moved, their old lab has no hold on them', async ({ world, lab }) => {
    const next = await world.createLab();
    const { technician } = lab;
    const { name, email } = technician;
    await technician.ok.post('/me/password', { password });
    await edit(lab.owner, technician, { phone: '9845055555' });
    await edit(lab.owner, technician, { active: false });
    await next.owner.ok.post('/staff', { name, email, role: 'owner' });

    expect((await login(world, email)).status).toBe(401);
    expect((await login(world, '9845055555')).status).toBe(403);
    expect((await me(world, technician.token())).status).toBe(403);

    const { accessToken } = await signInByCode(world, email);
    expect((await edit(lab.owner, technician, { active: true })).status).toBe(409);
    await lab.owner.ok.patch(`/staff/${technician.id}`, { email: 'x@old.example', active: true });
    const viaOldRecord = await signInByCode(world, 'x@old.example');
    expect((await me(world, viaOldRecord.accessToken)).body.lab.id).toBe(lab.id);
    expect((await me(world, accessToken)).body.lab.id).toBe(next.id);
    expect(await signInByCode(world, email)).toHaveProperty('accessToken');
  });
});

test('each change is logged once, with who made it', async ({ lab }) => {
  await edit(lab.owner, lab.technician, { name: 'Arun Nair', role: 'frontdesk' });
  await edit(lab.owner, lab.technician, { role: 'frontdesk' });
  await edit(lab.owner, lab.technician, { active: false });
  const { items } = await lab.owner.ok.get(`/lab/changes?staffId=${lab.technician.id}`);
  expect(items).toMatchObject([
    { field: 'active', before: 'true', after: 'false', byName: 'Anita Rao' },
    { field: 'role', before: 'technician', after: 'frontdesk', staffName: 'Arun Nair' },
    { field: 'added', after: 'technician' },
  ]);
});
