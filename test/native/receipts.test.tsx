import { PortalProvider } from '@gorhom/portal';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Refusal } from '@/lib/refusal';
import { ReceiptPhoto } from '@/screens/receipts/ReceiptPhoto';
import { ScanReceiptSheet } from '@/screens/receipts/ScanReceiptSheet';
import { sendCommand } from '@/services/commands';
import { pickPhotos, recoverPhotos } from '@/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('@/services/commands', () => ({
  newRequestId: () => 'request',
  sendCommand: jest.fn(async () => ({ scanId: 'scan', problem: null })),
}));
jest.mock('@/hooks/useLive', () => ({
  useLive: (ref) => ({
    status: 'ready',
    data: ref && { revision: 4, jpeg: 'AAAA', width: 300, height: 400 },
  }),
}));

const HEIC = { uri: 'file:///IMG_0001.HEIC', width: 3024, height: 4032 };

/** A decoder whose output says what it was asked to save. */
function decoderOf(size) {
  const context = {
    resize: (wanted) => (size = wanted),
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ base64: `${format} ${size.height}` }),
    }),
  };
  return context;
}

function openSheet() {
  jest.clearAllMocks();
  const onDone = jest.fn();
  render(
    <ScanReceiptSheet billId="dinner" onClose={() => {}} onDone={onDone} />,
    { wrapper: PortalProvider },
  );
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [HEIC] });
  return onDone;
}

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('with the camera denied, a HEIC photo from the library is sent as a smaller JPEG', async () => {
  const onDone = openSheet();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  ImageManipulator.manipulate.mockReturnValue(decoderOf(HEIC));
  await press('Take a photo');
  await screen.findByText(/Camera access is off/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Choose from library');
  await waitFor(() => expect(onDone).toHaveBeenCalledWith(null));
  expect(sendCommand).toHaveBeenCalledWith('wakeScanner', {});
  expect(sendCommand.mock.calls.slice(-2)).toEqual([
    ['scanReceipt', { photos: ['jpeg 2309'] }, 'request'],
    ['applyScan', { billId: 'dinner', scanId: 'scan', revision: 4 }],
  ]);
});

test('a PNG keeps its clear ground, which a JPEG would turn black', async () => {
  openSheet();
  const png = {
    uri: 'file:///a',
    mimeType: 'image/png',
    width: 400,
    height: 900,
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [png] });
  ImageManipulator.manipulate.mockReturnValue(decoderOf(png));
  await press('Choose from library');
  await waitFor(() =>
    expect(sendCommand).toHaveBeenCalledWith(
      'scanReceipt',
      { photos: ['webp 900'] },
      'request',
    ),
  );
});

test('a photo that was taken while Android closed the app is still read', async () => {
  jest.clearAllMocks();
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  void pickPhotos('camera', 1, 'bill:dinner');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [HEIC] });
  expect(await recoverPhotos('review')).toEqual([]);
  if (Platform.OS !== 'android') return;

  ImageManipulator.manipulate.mockReturnValue(decoderOf(HEIC));
  const onDone = openSheet();
  await waitFor(() => expect(onDone).toHaveBeenCalledWith(null));
});

test('an upload that fails is sent again with one tap', async () => {
  const onDone = openSheet();
  ImageManipulator.manipulate.mockReturnValue(decoderOf(HEIC));
  await screen.findByRole('button', { name: 'Take a photo' });
  sendCommand.mockRejectedValueOnce(
    new Refusal('unavailable', 'Needs connection.'),
  );
  await press('Choose from library');
  await press('Try again');
  await waitFor(() => expect(onDone).toHaveBeenCalledWith(null));
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('a file that cannot be converted is never sent', async () => {
  const onDone = openSheet();
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Cannot decode')),
  });
  await press('Choose from library');
  await waitFor(() =>
    expect(onDone).toHaveBeenCalledWith(expect.stringMatching(/damaged/)),
  );
  expect(sendCommand.mock.calls).toEqual([['wakeScanner', {}]]);
});

test('the receipt zooms, and opens full screen', async () => {
  render(<ReceiptPhoto billId="dinner" photoIds={['top', 'bottom']} />, {
    wrapper: PortalProvider,
  });
  expect(screen.getAllByLabelText(/of the receipt/)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await press('Open the receipt full screen');
  await screen.findByRole('heading', { name: 'Receipt' });
});
