import { screen } from '@testing-library/react-native';
import { STACK_SCREENS } from '@/app/stackScreens';
import { documents, ids, now } from '../fixtures/screens.json';
import { everyScreen } from '../support/everyScreen';
import { renderApp } from './renderApp';

// No server runs here, so a screen that asks one is given its recorded answer.
jest.mock('@/services/data/commandSender', () => ({
  createCommandSender: () => async (name) =>
    jest.requireActual('../fixtures/replies.json')[name],
}));

const SCREENS = everyScreen(ids);

/** A browser draws a string anywhere, but a phone only inside a Text. */
const strayStrings = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : (node.children ?? []).flatMap(strayStrings);

test('no route is left out', () => {
  expect(Object.keys(SCREENS)).toEqual(
    expect.arrayContaining(Object.keys(STACK_SCREENS)),
  );
});

test.each(Object.entries(SCREENS))(
  '%s renders',
  async (_name, [path, words]) => {
    renderApp({
      uid: ids.uid,
      path,
      documents,
      gateways: { clock: { now: () => now } },
    });
    expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect([screen.toJSON()].flat().flatMap(strayStrings)).toEqual([]);
  },
);

test('Sign-in renders', async () => {
  renderApp({ uid: null });
  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('the first-run name renders', async () => {
  renderApp({ uid: 'newcomer' });
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});
