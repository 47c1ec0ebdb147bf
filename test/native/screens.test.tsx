import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('a new account sees an empty Home', async () => {
  renderApp();
  expect(await screen.findByText('Join with code')).toBeOnTheScreen();
});

test('a link opens its screen', async () => {
  renderApp({ path: '/new-group' });
  expect(await screen.findByLabelText('Group name')).toBeOnTheScreen();
});
