// Screens under the top of the stack stay in the page, so each of these finds only what is in view.

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const group = (within, name) => within.getByRole('group', { name, exact: true });
export const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const mentioned = (within, words) => within.getByText(words).filter({ visible: true });
export const shown = (within, text) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

/** With the clock held, taps come as close together on a busy machine as on an idle one. */
export async function inOneMoment(page, taps) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  await taps();
  await page.clock.resume();
}
