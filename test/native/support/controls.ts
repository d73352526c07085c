import { expect } from '@jest/globals';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

export const button = (name) => screen.getByRole('button', { name });

/** Waits out the shield against double taps. */
export async function press(name) {
  const ready = () => screen.getByRole('button', { name, disabled: false });
  await waitFor(() => expect(ready()).not.toHaveStyle({ pointerEvents: 'none' }));
  await act(async () => fireEvent.press(ready()));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function settled() {
  return waitFor(() => {
    if (screen.queryAllByLabelText('Loading').length > 0) throw new Error('Still loading');
  });
}
