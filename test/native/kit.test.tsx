import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Modal, Platform } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EndlessList } from '@/components/ui/EndlessList';
import { FormAmount } from '@/components/ui/FormFields';
import { Notices } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { button, press } from './support/controls';

test('a button drops taps while its work is under way, even within one frame', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Record" onPress={save} />);

  act(() => {
    fireEvent.press(button('Record'));
    fireEvent.press(button('Record'));
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(button('Record')).toBeBusy();

  await act(async () => finish());
  await press('Record');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a dialog says why its action is disabled, and asks before dropping typed text', async () => {
  const onClose = jest.fn();
  const action = { label: 'Submit', onPress: jest.fn(), disabledReason: 'Choose a reason' };
  render(<Dialog dirty title="Reject booking" action={action} onClose={onClose} />);
  expect(button('Submit')).toBeDisabled();
  expect(screen.getByText('Choose a reason')).toBeVisible();

  await press('Cancel');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Cancel');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast shows over an open dialog, and stays when the dialog closes', () => {
  const app = (isOpen) => (
    <>
      <Notices />
      {isOpen && <Dialog title="Reject booking" onClose={() => {}} />}
    </>
  );
  render(app(true));
  act(() => toast('Booking expired', 'error'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Booking expired')).toBeVisible();

  screen.rerender(app(false));
  expect(screen.getByText('Booking expired')).toBeVisible();
});

test('a menu choice runs once, and on iOS only after the menu has closed', async () => {
  const onPress = jest.fn();
  render(<ActionMenu items={[{ label: 'Share', icon: 'share-outline', onPress }]} />);

  await press('More actions');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Share' }));
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  screen.UNSAFE_getByType(Modal).props.onDismiss();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a list shows loading, failure and emptiness, and keeps its rows through a failure', async () => {
  const refetch = jest.fn();
  const error = { message: 'You are offline.' };
  const list = (source) => (
    <EndlessList
      source={{ error: null, refetch, ...source }}
      keyOf={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      empty={<Text>No dues</Text>}
    />
  );

  render(list({}));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  screen.rerender(list({ error }));
  await press('Retry');
  expect(refetch).toHaveBeenCalled();
  expect(screen.queryByText('No dues')).toBeNull();

  screen.rerender(list({ data: {}, items: [] }));
  expect(screen.getByText('No dues')).toBeOnTheScreen();

  screen.rerender(list({ data: {}, items: ['Meera Iyer'], error }));
  expect(screen.getByText('Meera Iyer')).toBeOnTheScreen();
  expect(screen.queryByText(error.message)).toBeNull();
});

test('a bound field feeds its form and shows the error beside itself', async () => {
  function Form() {
    const { control, handleSubmit, setError } = useForm({ defaultValues: { amount: '' } });
    const refuse = ({ amount }) => setError('amount', { message: `${amount} is too much` });
    return (
      <>
        <FormAmount control={control} name="amount" label="Amount" />
        <Button label="Record" onPress={handleSubmit(refuse)} />
      </>
    );
  }
  render(<Form />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '800');
  await press('Record');
  expect(screen.getByRole('alert')).toHaveTextContent('800 is too much');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('800');
});
