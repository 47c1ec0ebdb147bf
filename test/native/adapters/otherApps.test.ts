import { Linking } from 'react-native';
import { DAY, HOUR } from '@/lib/time';
import {
  hang,
  ios,
  loadOver,
  nativeError,
  outcomeOf,
  permission,
} from './standIns';

jest.unmock('@react-native-clipboard/clipboard');
jest.unmock('expo-media-library');
jest.mock('@/lib/log');
// Jest's preset poses as Expo Go, where expo-calendar uses a stub.
jest.mock('expo', () =>
  Object.create(jest.requireActual('expo'), {
    isRunningInExpoGo: { value: () => false },
  }),
);

describe('files and pictures', () => {
  const shareAsync = jest.fn();
  const create = jest.fn();
  const requestPermissionsAsync = jest.fn(async () => permission('granted'));
  const { savePicture, shareFile } = loadOver(
    {
      ExpoSharing: { shareAsync },
      ExpoMediaLibraryNext: {
        Asset: Object.assign(class {}, { create }),
        Album: class {},
        Query: class {},
        requestPermissionsAsync,
      },
    },
    '@/services/files',
  );
  const { File } = jest.requireActual('expo-file-system');
  const share = () =>
    outcomeOf(shareFile({ name: 'a.csv', text: 'a,b', mimeType: 'text/csv' }));
  const save = () => outcomeOf(savePicture('a.png', btoa('a picture')));

  test('a sheet that never reports back leaves nobody waiting, and one that fails says so', async () => {
    shareAsync.mockImplementationOnce(hang);
    expect(await share()).toBeUndefined();
    const [[uri, options]] = shareAsync.mock.calls;
    expect(await new File(uri).text()).toBe('a,b');
    expect(options).toEqual({ mimeType: 'text/csv' });
    shareAsync.mockRejectedValueOnce(nativeError('ERR_SHARING_IN_PROGRESS'));
    expect(await share()).toMatch(/share sheet could not be opened/);
  });

  test('a picture that is refused, fails or hangs is never called saved', async () => {
    requestPermissionsAsync.mockResolvedValueOnce(permission('denied'));
    expect(await save()).toMatch(/Allow it in Settings/);
    create.mockRejectedValueOnce(new Error('No space left on device'));
    expect(await save()).toMatch(/not saved. Take a screenshot/);
    create.mockImplementationOnce(hang);
    expect(await save()).toMatch(/not saved. Take a screenshot/);
    create.mockResolvedValueOnce({});
    expect(await save()).toBeUndefined();
    expect(new File(create.mock.lastCall[0]).exists).toBe(false);
  });
});

describe('the calendar', () => {
  let calendars;
  const beforeSaving = jest.fn();
  class ExpoCalendarEvent {
    async update(changes) {
      Object.assign(this, changes);
    }
  }
  class ExpoCalendar {
    async createEvent(details) {
      await beforeSaving();
      this.events.push(Object.assign(new ExpoCalendarEvent(), details));
      return this.events.at(-1);
    }
    // InstanceRepository.kt selects only the events of visible calendars.
    async listEvents(from, to) {
      return this.events.filter(
        ({ startDate }) =>
          this.isVisible !== false && startDate >= from && startDate <= to,
      );
    }
  }
  const calendar = (androidTraits = {}) =>
    Object.assign(new ExpoCalendar(), {
      events: [],
      allowsModifications: true,
      ...(!ios && { isVisible: true, isSynced: true, ...androidTraits }),
    });
  const CalendarNext = {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    requestCalendarPermissions: jest.fn(async () => permission('granted')),
    getCalendarPermissions: async () => permission('granted'),
    getCalendars: async () => calendars,
    getDefaultCalendarSync: () => calendars.at(-1),
  };
  const { deviceCalendar } = loadOver({ CalendarNext }, '@/services/calendar');
  const link = 'https://salusalo.example/groups/g/plans/p';
  const dinner = (startsAt = 200 * DAY) => ({
    title: 'Dinner',
    location: 'Helm',
    startsAt,
    endsAt: startsAt + 2 * HOUR,
    link,
    description: link,
    reminderMinutes: 120,
  });
  const add = (startsAt) => outcomeOf(deviceCalendar.add(dinner(startsAt)));

  beforeEach(() => void (calendars = [calendar()]));

  test('the event goes once to a calendar that shows, with an alarm that rings', async () => {
    calendars = [
      calendar({ isPrimary: true, isVisible: false }),
      calendar({ isPrimary: true, isSynced: false }),
      calendar(),
    ];
    expect([await add(), await add(), await add(201 * DAY)]).toEqual([
      'added',
      'present',
      'moved',
    ]);
    expect(calendars.map(({ events }) => events)).toMatchObject([
      [],
      [],
      [
        {
          startDate: new Date(201 * DAY).toISOString(),
          alarms: [{ relativeOffset: -120, method: 'alert' }],
        },
      ],
    ]);
  });

  test('a refusal, a failure and no calendar each lead to the .ics file', async () => {
    CalendarNext.requestCalendarPermissions.mockResolvedValueOnce(
      permission('denied'),
    );
    expect(await add()).toBe('unavailable');
    beforeSaving.mockRejectedValueOnce(new Error('The event was not saved'));
    expect(await add()).toBe('unavailable');
    calendars = [];
    expect(await add()).toBe('unavailable');
  });

  test('a hang ends in a sentence, and the next tap finds an event that came late', async () => {
    let finish;
    beforeSaving.mockReturnValueOnce(new Promise((done) => (finish = done)));
    expect(await add()).toMatch(/calendar is not answering/);
    finish();
    expect(await add()).toBe('present');
  });
});

describe('the clipboard and the share sheet', () => {
  let clipboard;
  const RNCClipboard = {
    setString: jest.fn((text) => void (clipboard = text)),
    getString: jest.fn(async () => clipboard),
    addListener() {},
    removeListeners() {},
  };
  const sheet = jest.fn();
  const { copyText, shareText } = loadOver(
    {
      RNCClipboard,
      ShareModule: { share: ({ message }) => sheet(message) },
      ActionSheetManager: {
        showShareActionSheetWithOptions: ({ message }, onFailure, onClose) =>
          sheet(message).then(onClose, onFailure),
      },
    },
    '@/services/sharing',
  );

  test('a copy that Android silently drops is not called a copy', async () => {
    expect(await outcomeOf(copyText('0917 111 1111'))).toBeUndefined();
    expect(clipboard).toBe('0917 111 1111');
    // Reading could raise iOS's paste prompt.
    if (ios) return expect(RNCClipboard.getString).not.toHaveBeenCalled();

    RNCClipboard.setString.mockImplementationOnce(() => {});
    expect(await outcomeOf(copyText('0917 222 2222'))).toMatch(/did not copy/);
    RNCClipboard.getString.mockResolvedValueOnce('');
    expect(await outcomeOf(copyText('0917 222 2222'))).toBeUndefined();
  });

  test('a sheet that hangs blocks no later one, closing it is no error, and a failure says so', async () => {
    sheet.mockImplementationOnce(hang).mockResolvedValueOnce(false);
    void shareText('Lunch?');
    expect(await outcomeOf(shareText('Dinner?'))).toBe('shared');
    expect(sheet).toHaveBeenLastCalledWith('Dinner?');
    sheet.mockRejectedValueOnce(nativeError('E_UNABLE_TO_OPEN_DIALOG'));
    expect(await outcomeOf(shareText('Dinner?'))).toMatch(
      /could not be opened/,
    );
  });
});

// React Native's Jest set-up replaces Linking whole, so it is the boundary here.
describe('links', () => {
  test('with no app for a link, a call or directions, each says so', async () => {
    const { callNumber, lookUpPlace, openLink } = loadOver(
      {},
      '@/services/otherApps',
    );
    Linking.openURL.mockRejectedValue(new Error('No Activity found'));
    expect([
      await outcomeOf(openLink('https://helm.example')),
      await outcomeOf(callNumber('+639171234567')),
      await outcomeOf(lookUpPlace('Helm')),
    ]).toEqual([
      'That link could not be opened.',
      'This device cannot make calls.',
      'No maps app could be opened.',
    ]);
  });

  test.each([
    ['hangs', hang],
    ['fails', () => Promise.reject(new Error('Could not get the initial URL'))],
  ])(
    'when reading the launch link %s, a later app link still opens, and no other does',
    async (_, read) => {
      const { openedLink, watchLinks } = loadOver({}, '@/services/openedLink');
      openedLink.set(null);
      Linking.getInitialURL.mockImplementation(read);
      watchLinks();
      await jest.advanceTimersByTimeAsync(1000);
      const [, onLink] = Linking.addEventListener.mock.lastCall;
      onLink({ url: 'https://salusalo.example/privacy' });
      onLink({ url: 'com.googleusercontent.apps.1:/oauth2callback?code=a' });
      expect(openedLink.get()).toBeNull();
      onLink({ url: 'salusalo://j/abc?bill=b#top' });
      expect(openedLink.get()).toBe('/j/abc?bill=b');
    },
  );
});
