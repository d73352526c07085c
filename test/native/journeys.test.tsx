import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { login } from '@vialdesk/domain/contracts/auth';
import { getOrder, saveResults } from '@vialdesk/domain/contracts/orders';
import { getDocumentAsync } from 'expo-document-picker';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { createLab, install } from './support/app';
import { press, type } from './support/controls';

const androidTest = Platform.OS === 'android' ? test : () => {};

const onServer = ({ backend }, { id }) =>
  backend.session.getState().workspace.api.call(getOrder, { params: { id } });

function sendToBackground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener('background')));
}

test('a technician enters values on a number pad, acknowledges a panic and completes QC', async () => {
  const lab = await createLab();
  const app = await install(lab.logins.technician);
  await app.launch(`orders/${lab.received.id}`);
  for (const step of ['Verify quality', 'Pass 1 tube', 'Start processing', 'Complete QC']) {
    await press(step);
  }

  fireEvent(await screen.findByLabelText('Glucose'), 'focus');
  await type('Glucose', '90');
  await press('Less than');
  await sendToBackground();
  await waitFor(async () =>
    expect((await onServer(app, lab.received)).results).toMatchObject([{ value: '<90' }]),
  );

  await type('Glucose', '620');
  await press('Next value');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Glucose is a panic value',
  );
  expect(screen.getByRole('button', { name: 'Complete QC' })).toBeDisabled();

  await type('Acknowledgment note', 'Repeated on the second analyser');
  await press('Complete QC');
  expect((await screen.findByLabelText('Report preview')).props.source.uri).toContain('/viewer/');
  expect(await onServer(app, lab.received)).toMatchObject({
    stage: 'qc',
    results: [{ value: '620', flag: 'panic', ackNote: 'Repeated on the second analyser' }],
  });
});

test('a technician who is denied access to files is told how to allow it', async () => {
  const lab = await createLab();
  await (await install(lab.logins.technician)).launch(`orders/${lab.done.id}/report`);
  getDocumentAsync.mockRejectedValueOnce(new Error('Permission denied'));

  await press('Replace report');
  await press('Upload PDF');

  expect(await screen.findByText(/Settings.*allow access to files/)).toBeOnTheScreen();
});

test('the desk collects by UPI, and is asked before losing what it typed', async () => {
  const lab = await createLab();
  const app = await install(lab.logins.frontdesk);
  await app.launch('dues');
  await press(/^Collect from Meera Iyer/);
  fireEvent.press(await screen.findByRole('radio', { name: 'UPI' }));

  await press('Record ₹1,200.00');
  const refusal = await screen.findByRole('alert');
  expect(refusal).toHaveTextContent(/reference/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(refusal.props.children);

  await type('UPI reference', '412345678901');
  await press('Back');
  await press('Keep editing');
  await press('Record ₹1,200.00');
  expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
  expect(await onServer(app, lab.received)).toMatchObject({
    paid: '1200.00',
    payments: [{ method: 'upi', reference: '412345678901' }],
  });
});

test('a panic value rings while timers are stopped, and a tap on it starts the app there', async () => {
  const lab = await createLab();
  const owner = await install(lab.logins.owner);
  const { call } = owner.backend.publicApi;
  const { accessToken: token } = await call(login, { body: lab.logins.technician });
  await owner.launch();
  await screen.findByRole('button', { name: /unread/ });
  screen.unmount();

  const rung = new Promise((resolve) => {
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
      if (request.content.title === 'Panic value') resolve(request);
    });
  });
  // Android stops them for as long as the app is in the background.
  const stopped = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => {});
  const results = [{ paramKey: 'glucose', value: '20' }];
  await call(saveResults, { params: { id: lab.processing.id }, body: { results } }, { token });
  const request = await rung;
  stopped.mockRestore();

  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await owner.launch();
  expect(await screen.findByText('Whom to tell')).toBeOnTheScreen();
});

androidTest('Back leaves the sign-in code for the form, not for the launcher', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await (await install()).launch();
  await type('Email or phone', 'nobody@lab.example');
  await press('Send me a code instead');
  await screen.findByLabelText('Six-digit code');

  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getByLabelText('Email or phone')).toHaveDisplayValue('nobody@lab.example');
});
