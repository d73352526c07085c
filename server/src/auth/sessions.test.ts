import { describe, expect } from 'vitest';
import { createClient, keyed } from '../../../test/support/client';
import { test } from '../../../test/support/fixtures';
import { signInByCode } from '../../../test/support/lab';

const refresh = (world, tokens) => world.anyone.post('/auth/refresh', tokens);
const me = (world, token) => createClient(world.url, token).get('/me');

describe('tokens', () => {
  test('an access token lasts 15 minutes, also once the server has seen it', async ({
    world,
    lab,
  }) => {
    expect((await me(world, lab.owner.token())).status).toBe(200);
    world.clock.advanceMinutes(15);
    expect((await me(world, lab.owner.token())).status).toBe(401);
  });

  test('no credential works in the place of another', async ({ world, lab }) => {
    const { accessToken, refreshToken } = await signInByCode(world, lab.owner.email);
    const resigned = accessToken.replace(/[^.]+$/, refreshToken.split('.')[2]);
    for (const token of [null, 'nonsense', resigned, refreshToken, world.env.NETWORK_API_KEY]) {
      expect((await me(world, token)).status).toBe(401);
    }
    expect((await refresh(world, { refreshToken: accessToken })).status).toBe(401);
    expect((await createClient(world.url, accessToken).put('/network/labs/x')).status).toBe(401);
  });

  test('a lost refresh answer can be asked for again, days later', async ({ world, lab }) => {
    const first = await signInByCode(world, lab.owner.email);
    await Promise.all([refresh(world, first), refresh(world, first)]);
    world.clock.advanceMinutes(10 * 24 * 60);
    const second = (await refresh(world, first)).body;
    const third = (await refresh(world, second)).body;
    expect((await me(world, third.accessToken)).status).toBe(200);
  });

  test('an old refresh token ends its own sign-in and no other', async ({ world, lab }) => {
    const first = await signInByCode(world, lab.owner.email);
    const second = (await refresh(world, first)).body;
    const third = (await refresh(world, second)).body;

    expect((await refresh(world, first)).status).toBe(401);
    expect((await refresh(world, third)).status).toBe(401);
    expect((await me(world, third.accessToken)).status).toBe(401);
    expect((await me(world, lab.owner.token())).status).toBe(200);
  });

  test('a copied refresh token is noticed once both holders move on', async ({ world, lab }) => {
    const first = await signInByCode(world, lab.owner.email);
    const [mine, theirs] = [await refresh(world, first), await refresh(world, first)];
    const next = await refresh(world, theirs.body);
    expect((await refresh(world, mine.body)).status).toBe(401);
    expect((await me(world, next.body.accessToken)).status).toBe(401);
  });

  test('a sign-in ends after 30 idle days', async ({ world, lab }) => {
    const idle = await signInByCode(world, lab.owner.email);
    const used = await signInByCode(world, lab.owner.email);
    world.clock.advanceMinutes(29 * 24 * 60);
    const renewed = (await refresh(world, used)).body;
    world.clock.advanceMinutes(2 * 24 * 60);
    expect((await refresh(world, idle)).status).toBe(401);
    expect((await refresh(world, renewed)).status).toBe(200);
  });

  test('signing out ends both tokens and clears the push token', async ({ world, lab }) => {
    const tokens = await signInByCode(world, lab.owner.email);
    const saved = await lab.owner.ok.patch('/me', { pushToken: 'phone-1' });
    expect(saved.staff.pushToken).toBe('phone-1');

    expect((await world.anyone.post('/auth/logout', tokens)).status).toBe(204);
    expect((await world.anyone.post('/auth/logout', tokens)).status).toBe(204);
    expect((await me(world, tokens.accessToken)).status).toBe(401);
    expect((await refresh(world, tokens)).status).toBe(401);
    expect((await lab.owner.ok.get('/me')).staff.pushToken).toBeNull();
  });
});

test("a shared phone's push token moves to its new user, who can change nothing else", async ({
  lab,
}) => {
  await lab.owner.ok.patch('/me', { pushToken: 'phone-1' });
  const { staff } = await lab.technician.ok.patch('/me', { pushToken: 'phone-1', role: 'owner' });
  expect(staff).toMatchObject({ pushToken: 'phone-1', role: 'technician' });
  expect((await lab.owner.ok.get('/me')).staff.pushToken).toBeNull();
  expect((await lab.technician.ok.patch('/me', { pushToken: null })).staff.pushToken).toBeNull();
});

describe("sending a colleague's queued item", () => {
  const by = (author) => ({ ...keyed(), 'Vialdesk-Author': author.id });
  const accept = (sender, booking, headers) =>
    sender.post(`/bookings/${booking.id}/accept`, {}, headers);

  test('credits its author, even a deactivated one', async ({ lab }) => {
    const booking = await lab.book();
    await lab.owner.ok.patch(`/staff/${lab.frontdesk.id}`, { active: false });
    expect((await accept(lab.owner, booking, by(lab.frontdesk))).status).toBe(200);
    expect((await accept(lab.owner, booking)).body.error.handledBy).toBe('Priya Shetty');
  });

  test('is for owners, their own lab and queueable work alone', async ({ world, lab }) => {
    const [booking, other] = await Promise.all([lab.book(), world.createLab()]);
    expect((await accept(lab.frontdesk, booking, by(lab.owner))).status).toBe(403);
    expect((await accept(lab.owner, booking, by(other.frontdesk))).status).toBe(404);
    const upi = await lab.owner.patch('/lab', { upiId: 'me@bank' }, by(lab.frontdesk));
    expect(upi.body.error.field).toBe('Vialdesk-Author');
    expect((await accept(lab.frontdesk, booking, by(lab.frontdesk))).status).toBe(200);
  });
});
