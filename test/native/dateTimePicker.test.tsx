import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '@/components/DateTimePicker';

test('the wheels are set to Manila time, and report an instant', () => {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      initial={Date.parse('2027-02-13T04:00Z')}
      onChange={onChange}
    />,
  );
  expect(screen.root.props).toMatchObject({
    timeZoneOffsetInMinutes: 480,
    date: new Date('2027-02-13T04:00Z'),
  });

  const chosen = new Date('2027-02-14T11:00Z');
  fireEvent(screen.root, 'dateChange', chosen);
  expect(onChange).toHaveBeenCalledWith(chosen.getTime());
  expect(screen.root.props.date).toEqual(chosen);
});
