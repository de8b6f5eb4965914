import { fireEvent, render, screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '@wallet/presentation';
import { datePicker } from './date-picker.tsx';

function renderPicker(onChange) {
  return render(<datePicker.DatePicker date="2024-06-01" language="en" theme={LIGHT_THEME} onChange={onChange} />);
}

it('opens on the same day in the phone’s time zone', async () => {
  await renderPicker(jest.fn());

  expect(new Date(screen.root.props.date).toDateString()).toBe('Sat Jun 01 2024');
});

it.each([0, 23])('reports the day of a selection at hour %i in the phone’s time zone', async (hour) => {
  const onChange = jest.fn();
  await renderPicker(onChange);

  await fireEvent(screen.root, 'change', { nativeEvent: { timestamp: new Date(2024, 4, 20, hour).getTime() } });

  expect(onChange.mock.calls).toEqual([['2024-05-20']]);
});
