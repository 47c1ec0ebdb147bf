import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import QRCode from 'react-native-qrcode-svg';
import { PayQr } from '@/screens/payqr/PayQr';
import { OriginalCode } from '@/screens/payqr/QrCodes';
import { ANAS_CODE, ANAS_CODE_FOR_589_27 } from '../support/payqr';

jest.mock('sharp', () => null);

const PAYMENT = { name: 'Ana', amount: 589_27 };
const PICTURE = { jpeg: btoa('a picture'), width: 3, height: 4 };

const show = (qr) =>
  render(
    <QueryClientProvider client={new QueryClient()}>
      <PayQr
        {...PAYMENT}
        payee={{ details: { qr, gcash: '09171234567' }, hasPicture: true }}
        original={<OriginalCode {...PAYMENT} picture={PICTURE} />}
      />
    </QueryClientProvider>,
  );

const save = () =>
  act(async () => fireEvent.press(screen.getByText('Save to photos')));

test('a debtor gets the code with their amount, and the number is one tap away', () => {
  show(ANAS_CODE);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    ANAS_CODE_FOR_589_27,
  );
  fireEvent.press(screen.getByText('Number'));
  expect(screen.getByText('0917 123 4567')).toBeOnTheScreen();
});

test('a code that is not understood shows as the original, which is saved with leave only to add', async () => {
  show(ANAS_CODE.replace('ANA', 'EVE'));
  expect(screen.getByText(/Then enter ₱589.27/)).toBeOnTheScreen();

  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await save();
  await screen.findByText(/may not add to your photos/);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);

  const added = new Promise((resolve) =>
    Asset.create.mockImplementation(async (uri) =>
      resolve(await new File(uri).text()),
    ),
  );
  await save();
  expect(await added).toBe('a picture');
});
