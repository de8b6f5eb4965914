import { TextInput } from 'react-native';

/** Selects the date that `pickDate` enters, limited to the allowed range as on a phone, and closes. */
export function FakeDatePicker({ date, minimumDate = '1900-01-01', maximumDate = '2100-12-31', onChange, onClose }) {
  function selectDate(selectedDate) {
    const [, clampedDate] = [minimumDate, selectedDate, maximumDate].sort();
    onChange(clampedDate);
    onClose();
  }
  return <TextInput aria-label="Date picker" value={date} onChangeText={selectDate} />;
}
