import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Refusal } from '@/lib/refusal';
import { sendCommand } from '@/services/commands';
import { readLockSetting } from '@/services/deviceLock';
import { openedLink } from '@/services/openedLink';
import { joinAsGuest } from '@/services/pass';
import { session } from '@/services/session';
import { renderApp } from './renderApp';

jest.mock('@/services/commands');
jest.mock('@/services/deviceLock', () => ({
  readLockSetting: jest.fn(),
  hideInAppSwitcher: () => () => {},
}));
jest.mock('@/services/pass', () => ({
  ...jest.requireActual('@/services/pass'),
  joinAsGuest: jest.fn(),
}));

const FIRST = 'a1'.repeat(13);
const SECOND = 'b2'.repeat(13);
const NAMES = { [FIRST]: 'First crew', [SECOND]: 'Second crew' };

const FAMILY = {
  'groups/family': {
    name: 'Sunday lunch',
    type: 'family',
    memberIds: ['ana'],
    members: { ana: { name: 'Ana', role: 'organizer', joinedAt: 1 } },
    createdBy: 'ana',
    createdAt: 1,
    guests: [],
    guestIds: [],
  },
  'groups/family/invite/current': { code: 'K70M1P', token: 'c3'.repeat(13) },
};

const listeners = new Set();
const openLink = (url) =>
  act(async () => listeners.forEach((listener) => listener({ url })));

beforeEach(() => {
  openedLink.set(null);
  readLockSetting.mockReturnValue(false);
  sendCommand.mockImplementation(async (_name, { invite }) => ({
    kind: 'group',
    name: NAMES[invite],
    type: 'office',
    memberCount: 3,
    organizerName: 'Ben',
    groupId: invite,
    takesGuests: true,
    plan: null,
  }));
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('a second invite, opened through the scheme while the app runs, replaces the first', async () => {
  renderApp({ path: `/j/${FIRST}` });
  expect(await screen.findByText('First crew')).toBeOnTheScreen();
  await openLink(`salusalo://j/${SECOND}`);
  expect(await screen.findByText('Second crew')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Join with code')).toBeOnTheScreen();
  expect(openedLink.get()).toBeNull();
});

test('a member’s link is done with once it has let them through, and works again', async () => {
  sendCommand.mockImplementation(() => new Promise(() => {}));
  renderApp({ documents: FAMILY });
  await screen.findByText('Sunday lunch');
  for (let time = 0; time < 2; time++) {
    await openLink(`salusalo://j/${FIRST}?group=family`);
    expect(await screen.findByText('Active plans')).toBeOnTheScreen();
    expect(openedLink.get()).toBeNull();
    fireEvent.press(screen.getByLabelText('Back'));
    expect(screen.queryByText('Active plans')).toBeNull();
  }
});

test('a link is not called dead, or dropped, while the server is unavailable', async () => {
  sendCommand.mockRejectedValue(new Refusal('unavailable', 'Not now.'));
  renderApp({ path: `/j/${FIRST}` });
  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(openedLink.get()).toBe(`/j/${FIRST}`);
});

test.each([
  [`/j/${FIRST}`, 'First crew', 'Join group'],
  ['/groups/family', 'Sign in to open your link.', 'Active plans'],
])(
  '%s, opened on Sign-in, is followed after it',
  async (path, before, after) => {
    renderApp({ documents: FAMILY });
    await screen.findByText('Sunday lunch');
    const account = session.get();
    await act(async () => session.set(null));
    await openLink(`https://salusalo.example${path}`);
    expect(await screen.findByText(before)).toBeOnTheScreen();
    await act(async () => session.set(account));
    expect(await screen.findByText(after)).toBeOnTheScreen();
  },
);

test('an invite opened while the app is locked shows once it is unlocked', async () => {
  readLockSetting.mockReturnValue(true);
  let recognize;
  const face = new Promise((resolve) => (recognize = resolve));
  renderApp({ gateways: { biometrics: { check: () => face } } });
  await screen.findByText('Salusalo is locked');
  await openLink(`https://salusalo.example/j/${FIRST}`);
  await screen.findByText('First crew', { includeHiddenElements: true });
  expect(screen.queryByText('First crew')).toBeNull();
  await act(async () => recognize(true));
  expect(await screen.findByText('First crew')).toBeOnTheScreen();
});

test('signed out, a bill’s link takes a tap and a name, and leads on to the bill', async () => {
  sendCommand.mockResolvedValue({
    kind: 'bill',
    billId: 'b',
    title: 'Merienda',
    date: 0,
    total: 120_00,
    revision: 3,
    takesDiners: true,
    lines: [
      { id: 'turon', label: 'Turon', qty: 1, total: 120_00, forAll: false },
    ],
    freeSeats: [{ id: 'seat', name: 'Guest 2' }],
  });
  joinAsGuest.mockResolvedValue({ status: 'in', kept: true });
  renderApp({ uid: null, path: `/j/${FIRST}?bill=b` });
  fireEvent.press(await screen.findByText('Turon'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Jun');
  await act(async () => fireEvent.press(screen.getByLabelText('Guest 2')));
  expect(joinAsGuest.mock.calls).toEqual([
    [
      {
        invite: FIRST,
        name: 'Jun',
        seatId: 'seat',
        first: { kind: 'claim', lineId: 'turon', claim: 'share', revision: 3 },
      },
    ],
  ]);
  expect(openedLink.get()).toBe('/bills/b');
});
