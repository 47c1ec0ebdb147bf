import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newPlan } from '@/lib/plans/lifecycle';
import { fromManila } from '@/lib/time';
import { sendCommand } from '@/services/commands';
import { renderApp } from './renderApp';

jest.mock('@/services/commands');

beforeEach(() => {
  sendCommand.mockReset().mockReturnValue(new Promise(() => {}));
});

const now = fromManila('2027-02-01T09:00');
const proposed = { addedBy: 'ana', addedAt: now };

const openPlan = () =>
  renderApp({
    path: '/groups/g/plans/p',
    gateways: { clock: { now: () => now } },
    documents: {
      'groups/g': {
        name: 'Office',
        type: 'office',
        memberIds: ['ana'],
        members: { ana: { name: 'Ana', role: 'organizer', joinedAt: now } },
        invite: { code: 'ABC234', token: 'token' },
        createdBy: 'ana',
        createdAt: 1,
      },
      'groups/g/plans/p': {
        ...newPlan({ groupId: 'g', title: 'Dinner', organizerId: 'ana' }, now),
        restaurants: [{ ...proposed, id: 'r', name: 'Mesa', listing: null }],
        dates: [
          { ...proposed, id: 'd', startsAt: fromManila('2027-02-13T12:00') },
        ],
      },
    },
  });

test('a screen reader can tick an option and hear who voted', async () => {
  openPlan();
  const option = 'Mesa, Sat 13 Feb, 12:00 pm';
  fireEvent.press(await screen.findByLabelText(`${option}, 0 votes`));
  const ticked = await screen.findByLabelText(`${option}, 1 vote, leading`);
  expect(ticked).toBeChecked();

  fireEvent(ticked, 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(await screen.findByText('Works for (1)')).toBeOnTheScreen();
});

test('the date wheels are set to Manila time', async () => {
  openPlan();
  fireEvent.press(await screen.findByLabelText('Add date'));
  await screen.findByLabelText('Add Tue 2 Feb, 7:00 pm');
  const wheels = screen.UNSAFE_getByType('DatePicker');
  expect(wheels.props.timeZoneOffsetInMinutes).toBe(480);

  fireEvent(wheels, 'dateChange', new Date('2027-02-14T11:00Z'));
  expect(
    await screen.findByLabelText('Add Sun 14 Feb, 7:00 pm'),
  ).toBeOnTheScreen();
});

test('the place picker opens over the vote, and leads to a place of our own', async () => {
  openPlan();
  fireEvent.press(await screen.findByLabelText('Add place'));
  fireEvent.changeText(
    await screen.findByLabelText('Search restaurants'),
    'Lola’s https://maps.app.goo.gl/Ab12',
  );
  fireEvent.press(await screen.findByLabelText('Use this link'));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lola’s');
  expect(screen.getByText('Leads to maps.app.goo.gl.')).toBeOnTheScreen();
});

test('a sentence sent from the place picker is searched for, and never proposed as a name', async () => {
  const text = 'halal in bgc for 6';
  openPlan();
  fireEvent.press(await screen.findByLabelText('Add place'));
  fireEvent.changeText(
    await screen.findByLabelText('Search restaurants'),
    text,
  );
  fireEvent(await screen.findByDisplayValue(text), 'submitEditing');
  await waitFor(() =>
    expect(sendCommand).toHaveBeenCalledWith(
      'searchPlaces',
      expect.objectContaining({ text }),
    ),
  );
  fireEvent.press(screen.getByLabelText('Add our own place'));
  await screen.findByLabelText('Name');
  expect(sendCommand.mock.calls.map(([name]) => name)).not.toContain(
    'proposePlace',
  );
});
