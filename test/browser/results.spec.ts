import { electrolytes, glucose } from '../support/catalogue';
import { chooseFromMenu, valuesOf } from './support/bench';
import { button, field, mentioned } from './support/controls';
import { expect, test } from './support/fixtures';

const rowOf = (page, name) => page.getByRole('group', { name: `${name} result` });

test('Acceptance 5: Panic value', async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'processing');
  const home = await phoneOf(lab.owner, 'home');
  const page = await phoneOf(lab.technician, `orders/${id}/results`);

  await field(page, 'Glucose').fill('620');
  await expect(rowOf(page, 'Glucose').getByText('Panic', { exact: true })).toBeVisible();
  await button(page, 'Next value').click();
  await expect(field(page, 'Acknowledgment note')).toBeFocused();

  await page.keyboard.type('Rechecked');
  await expect(mentioned(page, 'Glucose needs a note of at least 10 characters')).toBeVisible();
  await expect(button(page, 'Complete QC')).toBeDisabled();
  await page.keyboard.type('.');
  await button(page, 'Complete QC').click();

  await expect(button(page, 'Release report')).toBeEnabled();
  expect((await lab.owner.ok.get(`/orders/${id}`)).results).toMatchObject([
    { value: '620', flag: 'panic', ackNote: 'Rechecked.' },
  ]);
  await expect(button(home, /Panic · Glucose 620 mg\/dL/)).toBeVisible();
});

test('a panic value is followed from entry to closure', async ({ lab, phoneOf }) => {
  const { id } = await lab.order(
    { referrerName: 'Dr Menon', callbackPhone: '+919845000001' },
    'processing',
  );
  const page = await phoneOf(lab.technician, `orders/${id}/results`);
  await field(page, 'Glucose').fill('32');
  await page.keyboard.press('Enter');
  await button(page, 'Call Dr Menon and log it').click();
  await expect(button(page, 'Call Dr Menon')).toBeVisible();

  await button(page, 'Log outcome').click();
  await page.getByRole('radio', { name: 'Entry error' }).click();
  await expect(button(page, 'Close alert')).toBeDisabled();
  await page.getByRole('radio', { name: 'No answer' }).click();
  await button(page, 'Log attempt').click();
  await expect(page.getByRole('group', { name: 'Call log' })).toContainText('No answer: Dr Menon');

  await button(page, 'Log outcome').click();
  await page.getByRole('radio', { name: 'Informed' }).click();
  await page.getByRole('checkbox', { name: 'They read the value back' }).click();
  await button(page, 'Close alert').click();

  await expect(mentioned(page, 'Alert closed · Informed')).toBeVisible();
  await expect
    .poll(async () => (await lab.owner.ok.get(`/orders/${id}`)).alerts)
    .toMatchObject([
      {
        outcome: 'informed',
        calls: [
          { outcome: 'no_answer' },
          { whom: 'Dr Menon', readBack: true, value: '32', staffName: 'Arun Nair' },
        ],
      },
    ]);
});

test('a call begun offline stays with its value when a colleague raises another alert', async ({
  lab,
  phoneOf,
}) => {
  const { id } = await lab.order({ tests: [glucose, electrolytes] }, 'processing');
  const page = await phoneOf(lab.technician, `orders/${id}/results`);
  await field(page, 'Glucose').fill('32');
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await button(page, 'Log who was told').click();
  await button(page, 'Log outcome').click();
  await page.getByRole('radio', { name: 'Informed' }).click();
  await field(page, 'Who was informed').fill('Dr Menon');

  const alerts = async () => (await lab.owner.ok.get(`/orders/${id}`)).alerts;
  const results = [{ paramKey: 'sodium', value: '171' }];
  await lab.owner.ok.post(`/orders/${id}/results`, { results });
  const refreshed = page.waitForResponse(`**/orders/${id}`);
  await page.context().setOffline(false);
  await refreshed;
  await expect.poll(alerts).toHaveLength(2);
  await button(page, 'Close alert').click();

  await expect(mentioned(page, 'Alert closed · Informed')).toBeVisible();
  await expect.poll(alerts).toMatchObject([
    { paramKey: 'sodium', outcome: null },
    { paramKey: 'glucose', calls: [{ whom: 'Dr Menon' }] },
  ]);
});

test('two technicians who differ both see both values', async ({ lab, phoneOf }) => {
  const { id } = await lab.order({}, 'processing');
  const arun = await phoneOf(lab.technician, `orders/${id}/results`);
  const divya = await phoneOf(
    await lab.addStaff('Divya Pillai', 'technician'),
    `orders/${id}/results`,
  );

  await field(arun, 'Glucose').fill('98');
  await field(divya, 'Glucose').fill('89');
  await divya.keyboard.press('Enter');
  await expect(mentioned(arun, '1 of 1')).toBeVisible();
  await expect(field(arun, 'Glucose')).toHaveValue('98');
  await arun.keyboard.press('Enter');

  for (const page of [arun, divya]) {
    await expect(rowOf(page, 'Glucose')).toContainText(
      /89 mg\/dL.*Divya Pillai.*98 mg\/dL.*Arun Nair/,
    );
    await expect(button(page, 'Complete QC')).toBeDisabled();
  }
  await button(arun, 'Keep 89 mg/dL').click();
  await expect(field(divya, 'Glucose')).toHaveValue('89');
  await expect(button(divya, 'Complete QC')).toBeEnabled();
});

test('a correction needs a reason, keeps the old value and outdates the report', async ({
  lab,
  phoneOf,
}) => {
  const { id } = await lab.order({}, 'qc');
  await lab.technician.ok.post(`/orders/${id}/report/generate`, {});
  const page = await phoneOf(lab.technician, `orders/${id}`);
  await chooseFromMenu(page, 'Correct a value');

  await expect(field(page, 'Glucose')).not.toBeEditable();
  await field(page, 'Reason for the correction').fill('Misread the printout');
  await field(page, 'Glucose').fill('79');
  await page.goBack();

  await expect(mentioned(page, 'Report outdated')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Timeline' })).toContainText(
    /was 70 mg\/dL.*now 79 mg\/dL.*Misread the printout/,
  );
  await expect
    .poll(() => lab.owner.ok.get(`/orders/${id}`))
    .toMatchObject({ reportStatus: 'outdated' });
});

test('signs, chips, hints, bad numbers and tests not performed', async ({ lab, phoneOf }) => {
  const options = [
    { value: 'Nil', flag: 'normal' },
    { value: 'Trace', flag: 'high' },
  ];
  const params = [
    { key: 'excess', name: 'Base excess', unit: 'mmol/L', refLow: '-2', refHigh: '2' },
    { key: 'crp', name: 'CRP', unit: 'mg/L', refHigh: '5' },
    { key: 'protein', name: 'Protein', unit: '', kind: 'choice', options },
  ];
  const tests = [{ ...glucose, code: 'MIX', name: 'Mixed panel', params }, glucose, electrolytes];
  await lab.order({ patientRef: 'patient-1' }, 'qc');
  const { id } = await lab.order({ patientRef: 'patient-1', tests }, 'processing');
  const saved = async () => valuesOf(await lab.owner.ok.get(`/orders/${id}`));
  const page = await phoneOf(lab.technician, `orders/${id}/results`);

  await field(page, 'Base excess').fill('6,5');
  await page.keyboard.press('Enter');
  await expect(rowOf(page, 'Base excess')).toContainText('The comma is unclear');
  await field(page, 'Base excess').fill('6.5');
  await button(page, 'Minus').click();
  await expect(rowOf(page, 'Base excess')).toContainText('Low');
  expect(await saved()).toEqual({});
  await button(page, 'Next value').click();
  await button(page, 'Less than').click();
  await page.keyboard.type('5');
  await expect(mentioned(page, 'Protein needs a value')).toBeVisible();
  await page.getByRole('radio', { name: 'Trace' }).click();
  await button(page, 'Next value').click();
  await expect(field(page, 'Glucose')).toBeFocused();

  await field(page, 'Glucose').fill('180');
  await expect(rowOf(page, 'Glucose')).toContainText(/Was 70 on.*A large change/);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect.poll(saved).toEqual({ excess: '-6.5', crp: '<5', protein: 'Trace', glucose: '180' });

  await button(page, 'Mark Electrolytes not performed').click();
  await field(page, 'Reason').fill('Analyser down');
  await button(page, 'Mark 3').click();
  await button(page, 'Complete QC').click();
  await expect(button(page, 'Release report')).toBeEnabled();
  expect(await saved()).toMatchObject({ sodium: null, potassium: null, chloride: null });
});
