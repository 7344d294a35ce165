import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateInput } from '../src/platform/inputs/DateInput';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function Picker(props) {
    return <View testID="picker" {...props} />;
  };
});

function openPicker(onChange) {
  render(<DateInput label="Start" text="28 Mar 2027" value="2027-03-28" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return screen.getByTestId('picker');
}

test("the picker opens on the field's day by the phone's own clock", () => {
  expect(openPicker(jest.fn()).props.value).toEqual(new Date(2027, 2, 28, 12));
});

test("a new render leaves the open picker alone, since Android's would jump back to its first day", () => {
  const { props } = openPicker(jest.fn());
  const onChange = jest.fn();
  screen.rerender(<DateInput label="Start" text="28 Mar 2027" value="2027-03-28" onChange={onChange} />);
  expect(screen.getByTestId('picker').props).toEqual(props);

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2027, 2, 29, 12));
  expect(onChange.mock.calls).toEqual([['2027-03-29']]);
});

test.each([0, 23])("a day picked at %i:30 by the phone's clock stays that day", (hour) => {
  const onChange = jest.fn();
  fireEvent(openPicker(onChange), 'valueChange', {}, new Date(2027, 9, 31, hour, 30));
  expect(onChange.mock.calls).toEqual([['2027-10-31']]);
  expect(screen.queryByTestId('picker')).toBeNull();
});
