import { fireEvent, screen } from '@testing-library/react-native';
import { sendCommand } from '@/services/commands';
import { session } from '@/services/session';
import { documents, ids, now } from '../fixtures/screens.json';
import { renderApp } from './renderApp';

jest.mock('@/services/commands');
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  getPendingResultAsync: async () => null,
}));

beforeEach(() => {
  sendCommand.mockReset().mockReturnValue(new Promise(() => {}));
});

const MY_DEBT = `debts/${ids.finalBillId}-0`;
const { debtor: me, creditor: ben, entries } = documents[MY_DEBT];

const open = (path, debt = {}) =>
  renderApp({
    uid: ids.uid,
    path,
    documents: { ...documents, [MY_DEBT]: { ...documents[MY_DEBT], ...debt } },
    gateways: { clock: { now: () => now } },
  });

const markedPaid = [
  ...entries,
  {
    kind: 'payment',
    amount: -4160_17,
    at: now,
    paymentId: 'p',
    partCount: 1,
    sender: 'debtor',
    state: 'marked',
    cash: false,
  },
];
const owedToMe = { debtor: ben, creditor: me };

describe.each([
  ['₱4,160.17 that you sent is not confirmed', { entries: markedPaid }],
  [
    '₱4,160.17 is marked paid, for you to confirm',
    { ...owedToMe, entries: markedPaid },
  ],
  ['You are owed ₱4,160.17', { ...owedToMe, billState: 'correcting' }],
])('“%s”', (warning, debt) => {
  test('shows on Delete account', async () => {
    open('/profile/delete', debt);
    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test('shows on leaving the group', async () => {
    open(`/groups/${ids.groupId}`, debt);
    await screen.findAllByTestId(`balance-${ben.id}`);
    fireEvent.press(await screen.findByLabelText('Group menu'));
    fireEvent.press(await screen.findByText('Leave group'));
    expect(await screen.findByText(/cancels no debt/)).toHaveTextContent(
      warning,
      { exact: false },
    );
  });
});

test('a saved wallet number is flagged until a slow check has answered', async () => {
  const path = `/balances/${ids.pair}`;
  const replyWith = (gcash) => ({ details: { gcash }, hasPicture: false });
  sendCommand.mockResolvedValue(replyWith('09170000000'));
  open(path);
  await screen.findByText('0917 000 0000');
  screen.unmount();
  session.get().close();

  let answer;
  sendCommand.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  open(path);
  await screen.findByText(/As last saved on this phone/);
  expect(screen.getByText('0917 000 0000')).toBeOnTheScreen();

  answer(replyWith('09171234567'));
  await screen.findByText('0917 123 4567');
  expect(screen.queryByText(/As last saved on this phone/)).toBeNull();
});

test('backing out of the camera starts no bill', async () => {
  open('/');
  fireEvent.press(await screen.findByText('Scan a receipt'));
  await screen.findByText('Type the lines instead');
  const sent = sendCommand.mock.calls.map(([name]) => name);
  expect(sent.filter((name) => /bill/i.test(name))).toEqual([]);
});

// Last, since the app takes whoever signs in after a guest to the screen that the guest was on.
test.each([
  ['ana', /Scan a receipt/],
  ['pass-jun', /the bill’s link/],
])('with no bills, %s is told what they can do', async (uid, advice) => {
  renderApp({ uid, path: '/my-bills' });
  expect(await screen.findByText(/^After a meal/)).toHaveTextContent(advice);
});
