import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { AppFrame } from '@/app/AppFrame';
import { screenLayout } from '@/app/screenLayout';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { Sheet } from '@/components/Sheet';
import { TapShield } from '@/components/TapShield';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

async function onStage(screens) {
  render(screens, { wrapper: AppFrame });
  await screen.findByLabelText('Note');
}

const noteField = () => screen.getByLabelText('Note');

function Note() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function Stacked({ lower = true, onClose = jest.fn() }) {
  return (
    <>
      <Text>The screen</Text>
      {lower && <Sheet title="Lower" onClose={() => onClose('Lower')} />}
      <Sheet title="Upper" onClose={onClose}>
        <Note />
      </Sheet>
    </>
  );
}

test('a field is never handed its old text when its state is outside the sheet', async () => {
  const onRender = jest.fn();
  function Form() {
    const [note, setNote] = useState('a');
    return (
      <Sheet title="Form">
        <Profiler id="field" onRender={onRender}>
          <TextField
            label="Note"
            value={note}
            onChangeText={(text) => setNote(text.slice(0, 2))}
          />
        </Profiler>
      </Sheet>
    );
  }
  await onStage(<Form />);
  const handed = new Set();
  onRender.mockImplementation(() => handed.add(noteField().props.value));

  // A native field redraws itself on a keystroke. The focus makes this one do so.
  act(() => {
    fireEvent(noteField(), 'focus');
    fireEvent.changeText(noteField(), 'ab');
  });
  expect([...handed]).toEqual(['ab']);

  fireEvent.changeText(noteField(), 'abc');
  expect(noteField()).toHaveDisplayValue('ab');
});

test('a sheet keeps what was typed when the one under it closes', async () => {
  await onStage(<Stacked />);
  fireEvent.changeText(noteField(), 'A high chair');
  screen.rerender(<Stacked lower={false} />);
  expect(noteField()).toHaveDisplayValue('A high chair');
});

test('a screen reader reaches only the top sheet', async () => {
  await onStage(<Stacked />);
  expect(screen.getByText('Upper')).toBeOnTheScreen();
  expect(screen.queryByText('Lower')).toBeNull();
  expect(screen.queryByText('The screen')).toBeNull();
});

test('Back closes the top sheet, though a lower one has redrawn since', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await onStage(<Stacked onClose={onClose} />);
  screen.rerender(<Stacked onClose={onClose} />);
  const [, newestListener] = listen.mock.lastCall;
  expect(newestListener()).toBe(true);
  expect(onClose.mock.calls).toEqual([[]]);
});

test('under another screen, a sheet waits and a question ends', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  await onStage(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenLayout={screenLayout}>
        <Stack.Screen name="First" component={Stacked} />
        <Stack.Screen name="Linked">{() => <Text>A link</Text>}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(noteField(), 'A high chair');
  let answer;
  act(() => {
    answer = askFirst({ title: 'Delete?', message: 'For good.', yes: 'Yes' });
  });

  act(() => navigation.navigate('Linked'));
  expect(await answer).toBe(false);
  expect(screen.getByText('A link')).toBeOnTheScreen();
  expect(screen.queryByText('Upper')).toBeNull();

  act(() => navigation.goBack());
  expect(noteField()).toHaveDisplayValue('A high chair');
});

test('the spot that was tapped is shielded for a moment when its control slides away, and not while it stays', async () => {
  const shield = () =>
    screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  let top = 0;
  // Jest's views have no layout.
  View.prototype.getBoundingClientRect = () => ({
    left: 0,
    right: 44,
    top,
    bottom: top + 44,
  });
  const row = () => (
    <>
      <Button label="Yes" onPress={() => {}} />
      <TapShield />
    </>
  );
  render(row());
  fireEvent.press(screen.getByText('Yes'), {
    nativeEvent: { pageX: 20, pageY: 30 },
  });
  screen.rerender(row());
  expect(shield()).toBeNull();

  top = 200;
  screen.rerender(row());
  expect(shield()).toHaveStyle({ left: 20, top: 30 });
  await waitFor(() => expect(shield()).toBeNull(), { timeout: 60_000 });
});
