import { picture, raiseDisposal } from '../support/disposals';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

async function attach(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Attach a photo').click(),
  ]);
  await chooser.setFiles({ name: 'proof.jpg', mimeType: 'image/jpeg', buffer });
}

test('Acceptance 10: Disposal approval', async ({ world, lab, phoneOf }) => {
  const { id } = await raiseDisposal(world, lab, ['gold']);
  const technician = await phoneOf(lab.technician, `disposals/${id}`);
  await expect(button(technician, /^Open photo 1/)).toBeVisible();
  await expect(button(technician, /^(Approve|Reject|Attach a photo)$/)).toHaveCount(0);

  const owner = await phoneOf(lab.owner, 'disposals');
  await button(owner, /^Open photo 1/).click();
  await expect(owner.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await button(owner, 'Close').click();
  await button(owner, /Sharps container/).click();
  await button(owner, 'Approve').click();

  for (const page of [owner, technician]) {
    await expect(page.getByText('Approved by Anita Rao')).toBeVisible();
    await expect(button(page, 'Approve')).toHaveCount(0);
  }
});

test("a request without a photo waits for the owner's own, and rejecting needs a note", async ({
  world,
  lab,
  phoneOf,
}) => {
  const page = await phoneOf(lab.owner, 'disposals');
  await expect(page.getByText('No pending requests')).toBeVisible();
  await raiseDisposal(world, lab);
  await button(page, /Sharps container.*No photo/).click();
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(page.getByText('A request without a photo cannot be approved.')).toBeVisible();

  const photo = await picture().jpeg().toBuffer();
  await attach(page, Buffer.concat([photo], 11 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');
  await attach(page, photo);
  await expect(button(page, 'Open photo 1. Added by Anita Rao')).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();

  await button(page, 'Reject').click();
  await expect(button(page, 'Reject request')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Note' }).fill('Only half full');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Rejected by Anita Rao')).toBeVisible();
  await expect(page.getByText('Note: Only half full')).toBeVisible();
});
