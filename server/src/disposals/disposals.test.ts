import sharp from 'sharp';
import { expect } from 'vitest';
import { multipart } from '../../../test/support/client';
import { disposalFields, picture, raiseDisposal } from '../../../test/support/disposals';
import { listenAs } from '../../../test/support/events';
import { test } from '../../../test/support/fixtures';

const LIMIT = 10 * 1024 * 1024;
const attach = (sender, id, bytes) =>
  sender.post(`/disposals/${id}/photos`, multipart(bytes, 'a.jpg'));
const decide = (person, id, decision, note) =>
  person.post(`/disposals/${id}/decide`, { decision, note });

/** As a phone held upright takes it: stored on its side, with where it was taken. */
function phonePhoto() {
  return picture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function expectUprightWithoutLocation(world, person, key) {
  const { url } = await person.ok.get(`/media/${key}`);
  const { exif, width, height } = await sharp(await world.anyone.ok.get(url)).metadata();
  expect({ exif, width, height }).toEqual({ exif: undefined, width: 480, height: 640 });
}

test('approving needs a photo and an owner, and rejecting needs a note', async ({ world, lab }) => {
  const { id } = await raiseDisposal(world, lab);
  expect((await decide(lab.technician, id, 'rejected', 'No')).status).toBe(403);
  expect((await decide(lab.owner, id, 'approved')).body.error.message).toBe(
    'A request without a photo cannot be approved.',
  );
  expect((await decide(lab.owner, id, 'rejected', '  ')).body.error.field).toBe('note');

  const { body } = await decide(lab.owner, id, 'rejected', 'Send a photo');
  expect(body).toMatchObject({ decidedBy: 'Anita Rao', decisionNote: 'Send a photo' });
  expect((await lab.technician.ok.get('/disposals?status=rejected')).items).toEqual([body]);
  expect((await lab.technician.ok.get('/disposals?status=pending')).items).toEqual([]);
});

test('the first decision wins, and the rest are told whose it was', async ({ world, lab }) => {
  const partner = await lab.addStaff('Vikram Rao', 'owner');
  const { id } = await raiseDisposal(world, lab, ['gold']);
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].flatMap(() => [
      decide(lab.owner, id, 'approved'),
      decide(partner, id, 'rejected', 'Not ours'),
    ]),
  );
  const [won, ...lost] = answers.sort((a, b) => a.status - b.status);
  expect(await lab.owner.ok.get(`/disposals/${id}`)).toEqual(won.body);
  for (const { body } of lost) {
    expect(body.error).toMatchObject({ code: 'ALREADY_HANDLED', handledBy: won.body.decidedBy });
  }
});

test('the network can repeat anything, and change only what is pending', async ({ world, lab }) => {
  const { id } = await raiseDisposal(world, lab, ['gold', 'gold']);
  const put = (fields) =>
    world.network.put(`/network/disposals/${id}`, disposalFields(lab, fields));
  expect((await put({ quantity: 3 })).body).toMatchObject({
    quantity: '3',
    photos: [{ addedBy: null }],
  });
  expect((await put({ quantity: 0 })).status).toBe(422);

  const approved = (await decide(lab.owner, id, 'approved')).body;
  expect((await put({ quantity: '3.0' })).body).toEqual(approved);
  expect((await put({ quantity: 30 })).status).toBe(409);
  expect((await attach(world.network, id, await phonePhoto())).status).toBe(409);
  expect(await lab.owner.ok.get(`/disposals/${id}`)).toEqual(approved);
  expect((await lab.owner.ok.get('/notifications')).items).toMatchObject([{ read: true }]);
});

test("an owner's photo is marked as theirs and loses its location", async ({ world, lab }) => {
  const { id } = await raiseDisposal(world, lab, ['teal']);
  const sent = await phonePhoto();
  expect((await sharp(sent).metadata()).exif).toBeDefined();
  const { photos, photoKeys } = (await attach(lab.owner, id, sent)).body;
  expect(photos.map((photo) => photo.addedBy)).toEqual([null, 'Anita Rao']);
  await expectUprightWithoutLocation(world, lab.technician, photoKeys[1]);
});

test('content and size decide what is a photo', async ({ world, lab }) => {
  const { id } = await raiseDisposal(world, lab);
  const jpeg = await picture().jpeg().toBuffer();
  const refused = [
    ['', 'is empty'],
    ['%PDF-1.7', 'not a JPEG'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'not a JPEG'],
    [jpeg.subarray(0, jpeg.length / 2), 'is damaged'],
    [Buffer.concat([jpeg], LIMIT + 1), 'larger than 10 MB'],
  ];
  for (const [bytes, cause] of refused) {
    expect((await attach(lab.owner, id, bytes)).body.error.message).toContain(cause);
  }
  await attach(lab.owner, id, Buffer.concat([jpeg], LIMIT));
  const { body } = await attach(lab.owner, id, await picture().png().toBuffer());
  expect(body.photoKeys).toHaveLength(2);
});

test('a request and its photos stay within their lab and roles', async ({ world, lab }) => {
  const { id, photoKeys } = await raiseDisposal(world, lab, ['gold']);
  const { owner: stranger } = await world.createLab();
  const answers = await Promise.all([
    stranger.get(`/disposals/${id}`),
    stranger.get(`/media/${photoKeys[0]}`),
    decide(stranger, id, 'approved'),
    attach(stranger, id, await phonePhoto()),
    lab.frontdesk.get(`/media/${photoKeys[0]}`),
  ]);
  expect(answers.map((answer) => answer.status)).toEqual([404, 404, 404, 404, 403]);
  expect((await stranger.ok.get('/disposals')).items).toEqual([]);
});

test('requests are paged newest first', async ({ world, lab }) => {
  const older = await raiseDisposal(world, lab);
  world.clock.advanceMinutes(1);
  const newer = await raiseDisposal(world, lab);
  const { items, nextCursor } = await lab.owner.ok.get('/disposals?limit=1');
  expect(items).toEqual([newer]);
  expect((await lab.owner.ok.get(`/disposals?cursor=${nextCursor}`)).items).toEqual([older]);
});

test('a request written straight into the tables arrives like any other', async ({
  world,
  lab,
}) => {
  const stream = await listenAs(lab.owner, world.url);
  const [{ id }] = await world.sql(
    `insert into disposal_requests (lab_id, requester_name, item, quantity, unit, category, reason)
     values ($1, 'Suresh Gowda', 'EDTA tubes', 40, 'tubes', 'damaged_inventory', 'Crushed') returning id`,
    [lab.id],
  );
  for (const content of [Buffer.from('not a photo'), await phonePhoto()]) {
    await world.sql('insert into disposal_photo_inbox (disposal_id, content) values ($1, $2)', [
      id,
      content,
    ]);
  }
  await Promise.all([world.sweep(), world.sweep()]);

  await expect.poll(() => stream.changes).toContainEqual({ topic: 'disposals', id });
  expect((await lab.owner.ok.get('/notifications')).items).toMatchObject([
    { targetId: id, body: 'EDTA tubes, 40 tubes · Suresh Gowda' },
  ]);
  const { photoKeys } = await lab.owner.ok.get(`/disposals/${id}`);
  expect(photoKeys).toHaveLength(1);
  await expectUprightWithoutLocation(world, lab.owner, photoKeys[0]);
  expect(await world.sql('select content, refusal from disposal_photo_inbox')).toEqual([
    { content: null, refusal: 'This file is not a JPEG, PNG or WebP photo.' },
  ]);

  const change = (to) => world.sql(`update disposal_requests set ${to} where id = $1`, [id]);
  await change('quantity = 45');
  await world.sweep();
  expect((await lab.owner.ok.get('/notifications')).items[0].body).toContain('45 tubes');
  for (const fault of [
    "status = 'approved'",
    "category = 'other'",
    "quantity = 'NaN'",
    "item = ' '",
  ]) {
    await expect(change(fault)).rejects.toThrow('violates check constraint');
  }
  await decide(lab.owner, id, 'approved');
  await expect(change('quantity = 400')).rejects.toThrow('has been decided');
});
