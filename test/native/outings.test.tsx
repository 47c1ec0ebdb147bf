import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DAY, formatManila, fromManila, HOUR } from '@/lib/time';
import { sendCommand } from '@/services/commands';
import { session } from '@/services/session';
import screens from '../fixtures/screens.json';
import { readIcs } from '../support/outings';
import { renderApp } from './renderApp';

jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissions: jest.fn(),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
}));
jest.mock('@/services/commands');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TITLE = 'Niño’s birthday, part 2';
const PLACE = 'Señora Luz, 2/F; Tower 1\nDoña Soledad Avenue, Parañaque';
const LINK = 'https://salusalo.example/groups/g/plans/p';
const STARTS_AT = fromManila(
  formatManila(Date.now() + 7 * DAY, "yyyy-MM-dd'T19:30'"),
);

const proposed = { addedBy: 'ana', addedAt: 1 };

const restaurant = {
  ...proposed,
  id: 'r',
  name: 'Señora Luz',
  listing: {
    restaurantId: 'luz',
    address: '2/F; Tower 1\nDoña Soledad Avenue',
    area: 'Parañaque',
    lat: 14.48,
    lng: 121.04,
  },
};

const documents = {
  'groups/g': {
    name: 'Family',
    type: 'family',
    memberIds: ['ana'],
    members: { ana: { name: 'Ana', role: 'organizer', joinedAt: 1 } },
    invite: { code: 'ABC234', token: 'token' },
    createdBy: 'ana',
    createdAt: 1,
  },
  'groups/g/plans/p': {
    groupId: 'g',
    title: TITLE,
    organizerId: 'ana',
    state: 'decided',
    open: true,
    restaurants: [restaurant],
    dates: [{ ...proposed, id: 'd', startsAt: STARTS_AT }],
    decision: {
      optionId: 'r_d',
      restaurant,
      startsAt: STARTS_AT,
      how: 'picked',
      tallies: {},
      decidedAt: 1,
    },
    booking: null,
    namedGuests: [],
    attendance: {},
    revision: 1,
    ...{ voteDeadline: 1, dueAt: null, nudgeAt: null, createdAt: 1 },
  },
};

function createCalendar(traits) {
  const events = [];
  return {
    ...traits,
    events,
    listEvents: async (from, to) =>
      events.filter(({ startDate }) => startDate >= from && startDate <= to),
    async createEvent(details) {
      const event = {
        ...details,
        update: async (changes) => Object.assign(event, changes),
      };
      events.push(event);
    },
  };
}

function setUpPhone({ granted }) {
  const holidays = createCalendar({ isPrimary: true });
  const work = createCalendar({ allowsModifications: true });
  const own = createCalendar({ allowsModifications: true, isPrimary: true });
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted });
  Calendar.getCalendarPermissions.mockResolvedValue({ granted });
  Calendar.getCalendars.mockResolvedValue([holidays, work, own]);
  Calendar.getDefaultCalendarSync.mockReturnValue(own);
  return { holidays, work, own };
}

async function press(label) {
  const control = await screen.findByText(label);
  await act(async () => fireEvent.press(control));
}

async function addToCalendar() {
  renderApp({ path: '/groups/g/plans/p', documents });
  await press('Add to calendar');
}

async function sharedEvent() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri.slice(-4), mimeType]).toEqual(['.ics', 'text/calendar']);
  return readIcs(await new File(uri).text());
}

beforeEach(() => {
  jest.clearAllMocks();
  sendCommand.mockReturnValue(new Promise(() => {}));
  // As on Hermes.
  delete globalThis.crypto;
});

test('acceptance 12: with calendar permission denied, an .ics file with the time and place is shared', async () => {
  const { own } = setUpPhone({ granted: false });
  await addToCalendar();
  expect(await sharedEvent()).toMatchObject({
    title: TITLE,
    location: PLACE,
    startsAt: STARTS_AT,
  });
  expect(own.events).toEqual([]);
});

test('with permission, the outing is added once, to the default calendar', async () => {
  const { holidays, work, own } = setUpPhone({ granted: true });
  renderApp({ path: '/groups/g/plans/p', documents });
  const button = await screen.findByText('Add to calendar');
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Added to your calendar.');
  fireEvent.press(button);
  await screen.findByText('This is already in your calendar.');
  expect(own.events).toMatchObject([
    {
      title: TITLE,
      location: PLACE,
      notes: LINK,
      startDate: new Date(STARTS_AT),
      endDate: new Date(STARTS_AT + 2 * HOUR),
      alarms: [{ relativeOffset: -120 }],
    },
  ]);
  expect([...holidays.events, ...work.events]).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a plan that was decided again moves its entry', async () => {
  const { own } = setUpPhone({ granted: true });
  const dentist = { title: 'Dentist', startDate: new Date(STARTS_AT - DAY) };
  await own.createEvent(dentist);
  await own.createEvent({ notes: LINK, startDate: new Date(STARTS_AT - DAY) });
  await addToCalendar();
  await screen.findByText('Updated in your calendar.');
  expect(own.events).toMatchObject([
    dentist,
    { location: PLACE, startDate: new Date(STARTS_AT) },
  ]);
});

test('an entry follows its plan the next time the app is open, with no tap', async () => {
  const { own } = setUpPhone({ granted: true });
  await addToCalendar();
  await screen.findByText('Added to your calendar.');
  screen.unmount();
  session.get().close();

  const plan = documents['groups/g/plans/p'];
  const decision = { ...plan.decision, startsAt: STARTS_AT + DAY };
  const moved = { ...plan, decision, note: 'Bring drinks', revision: 2 };
  renderApp({ documents: { ...documents, 'groups/g/plans/p': moved } });
  await waitFor(() =>
    expect(own.events).toMatchObject([
      {
        startDate: new Date(STARTS_AT + DAY),
        notes: `Bring drinks\n\n${LINK}`,
      },
    ]),
  );
  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledTimes(1);
});

test('a phone with no calendar that takes events gets the file', async () => {
  const { holidays } = setUpPhone({ granted: true });
  Calendar.getCalendars.mockResolvedValue([holidays]);
  await addToCalendar();
  expect((await sharedEvent()).startsAt).toBe(STARTS_AT);
});

test('the calendar default chooses the file, and no permission is asked for', async () => {
  setUpPhone({ granted: true });
  renderApp({ path: '/profile', documents });
  for (const label of [
    'Calendar default',
    'An .ics file',
    '1 day',
    'Done',
    'Home',
    TITLE,
    'Add to calendar',
  ])
    await press(label);
  expect((await sharedEvent()).alertMinutes).toEqual([-1440]);
  expect(Calendar.requestCalendarPermissions).not.toHaveBeenCalled();
});

const openWith = (changes, path = '/groups/g/plans/p', more = {}) =>
  renderApp({
    path,
    documents: {
      ...documents,
      ...more,
      'groups/g/plans/p': { ...documents['groups/g/plans/p'], ...changes },
    },
  });

test('a named guest’s removal can be undone only if they were going', async () => {
  sendCommand.mockResolvedValue(null);
  openWith({
    namedGuests: [
      { id: 'lola', name: 'Lola', optionId: 'another_day' },
      { id: 'tito', name: 'Tito' },
    ],
  });
  fireEvent.press(await screen.findByLabelText('Remove Lola'));
  await screen.findByText('Removed Lola.');
  expect(screen.queryByText('Undo')).toBeNull();

  fireEvent.press(screen.getByLabelText('Remove Tito'));
  await press('Undo');
  expect(sendCommand.mock.lastCall.slice(0, 2)).toEqual([
    'addNamedGuest',
    { groupId: 'g', planId: 'p', name: 'Tito' },
  ]);
});

test.each([
  ['the invitation', 'Restaurant', {}],
  ['the vote', 'About Señora Luz', { state: 'voting', decision: null }],
])(
  'from %s, a chain’s page opens on the plan’s mall',
  async (_, label, stage) => {
    const atMall = {
      ...restaurant,
      listing: {
        ...restaurant.listing,
        landmarkId: 'trinoma',
        address: 'TriNoma',
      },
    };
    const { decision } = documents['groups/g/plans/p'];
    const { lat, lng, ...facts } = screens.documents['restaurants/helm'];
    openWith(
      {
        restaurants: [atMall],
        decision: { ...decision, restaurant: atMall },
        ...stage,
      },
      '/groups/g/plans/p',
      { 'restaurants/luz': { ...facts, isChain: true } },
    );
    fireEvent.press(await screen.findByLabelText(label));
    expect(
      await screen.findByLabelText('Mall, campus or area'),
    ).toHaveDisplayValue('TriNoma');
  },
);

test('Home says that the restaurant has declined', async () => {
  const booking = { status: 'declined', partySize: 4, note: '', updatedAt: 1 };
  openWith({ booking }, '/');
  expect(await screen.findByTestId('plan-p')).toHaveTextContent(
    /Table declined/,
  );
});
