import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { MapPin } from '@/components/MapPin';
import { lookUpPlace, openDirections } from '@/services/otherApps';

const PIN = {
  name: 'Oak & Smoke (2F)',
  address: '324 H.V. Dela Costa',
  district: 'Makati',
  lat: 14.56,
  lng: 121.02,
};

test.each([
  [true, [{ latitude: 14.56, longitude: 121.02 }]],
  [false, []],
])(
  'the address always shows, and the map only with a key (%s)',
  async (hasMapsKey, pins) => {
    render(<MapPin {...PIN} hasMapsKey={hasMapsKey} />);
    await screen.findByText(PIN.address);
    expect(
      screen
        .UNSAFE_queryAllByType('Marker')
        .map(({ props }) => props.coordinate),
    ).toEqual(pins);
  },
);

test('directions and look-ups go to this platform’s maps app, with names kept as text', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections(PIN);
  await lookUpPlace('A&B #1');
  expect(openURL.mock.calls.flat()).toEqual(
    Platform.select({
      ios: [
        'https://maps.apple.com/?daddr=14.56,121.02&q=Oak%20%26%20Smoke%202F',
        'https://maps.apple.com/?q=A%26B%20%231%2C%20Metro%20Manila',
      ],
      android: [
        'geo:14.56,121.02?q=14.56,121.02(Oak%20%26%20Smoke%202F)',
        'geo:0,0?q=A%26B%20%231%2C%20Metro%20Manila',
      ],
    }),
  );
});
