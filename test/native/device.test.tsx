import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { createDevice } from '@/device/createDevice';
import { press } from './support/controls';

const device = createDevice('https://lab.example/ ');
const csv = { name: 'Ledger 01/2027.csv', type: 'text/csv', text: 'patientName\r\nमीरा\r\n' };
const message = {
  id: 'n1',
  title: 'Panic value',
  body: 'Open Vialdesk.',
  urgent: true,
  targetType: 'alert',
  targetId: 'a1',
};

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function pickerCopy(content) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  copy.parentDirectory.create({ idempotent: true });
  copy.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'Meera.pdf' }] });
  return copy;
}

beforeEach(() => void jest.clearAllMocks());
afterEach(() => void jest.useRealTimers());

test('the server address loses a trailing slash', () => {
  expect(device.apiUrl).toBe('https://lab.example');
});

test('the share sheet gets a file with the text, under a name that is safe on disk', async () => {
  await device.share({ ...csv, text: 'an earlier and longer export of the same name' });
  await device.share(csv);

  expect(lastShared().name).toBe('Ledger-01-2027.csv');
  expect(await lastShared().text()).toBe(csv.text);
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
});

test('a download that fails is explained and nothing is shared', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('UnableToDownload 403'));
  const report = { name: 'Report.pdf', type: 'application/pdf', url: `${device.apiUrl}/files/1` };

  await expect(device.share(report)).rejects.toThrow('could not be downloaded');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shared and picked files leave the cache after an hour, or when cleared', async () => {
  jest.useFakeTimers();
  await device.share(csv);
  expect(lastShared().exists).toBe(true);
  jest.advanceTimersByTime(3_600_000);
  expect(lastShared().exists).toBe(false);

  const copy = pickerCopy('%PDF');
  await device.pickPdf();
  await device.share(csv);
  device.clearFiles();
  expect([lastShared().exists, copy.exists]).toEqual([false, false]);
});

test('a picked PDF is measured on disk, since a provider may report no size', async () => {
  const { uri } = pickerCopy('%PDF-1.7');
  expect(await device.pickPdf()).toEqual({
    status: 'picked',
    file: { name: 'Meera.pdf', size: 8, part: { uri, name: 'Meera.pdf', type: 'application/pdf' } },
  });
});

test('cancelling a picker differs from being denied, which says how to allow access', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('User rejected permissions'));

  expect(await device.pickPdf()).toEqual({ status: 'cancelled' });
  expect(await device.pickPhoto()).toEqual({
    status: 'denied',
    message: expect.stringMatching(/Settings.*allow access to photos/),
  });
});

test('a file that cannot be read is not blamed on a permission', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document.'));
  expect(await device.pickPdf()).toEqual({
    status: 'failed',
    message: expect.stringContaining('could not be read'),
  });
});

test('an urgent notification goes to a channel that exists on Android', async () => {
  await device.notifications.show(message);

  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === 'android' ? ['urgent', 'updates'] : []);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Panic value' },
    trigger: { channelId: 'urgent' },
  });
});

test('the tap that started the app reaches the first listener and is then cleared', async () => {
  await device.notifications.show(message);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  const listener = jest.fn();
  device.notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[message]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dialling strips spacing, and reports a tablet that cannot call', async () => {
  Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No dialler'));
  expect(await device.dial('+91 98450-00000')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919845000000');
  expect(await device.dial('98450 00000')).toBe(false);
});

test('the date field reports the day that was tapped, whatever the hour', async () => {
  const onChange = jest.fn();
  const tapped = new Date(2027, 3, 1, 0, 10);
  render(<device.DateField label="Cheque date" value="2027-01-07" onChange={onChange} />);

  await press('Cheque date');
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, tapped));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, tapped);
    await press('Done');
  }
  expect(onChange.mock.calls).toEqual([['2027-04-01']]);
});

test('a PDF that fails to load offers Retry', async () => {
  const url = `${device.apiUrl}/viewer#1`;
  render(<device.PdfView url={url} title="Report" />);

  fireEvent(screen.getByLabelText('Report'), 'error');
  await press('Retry');
  expect(screen.getByLabelText('Report').props.source).toEqual({ uri: url });
});
