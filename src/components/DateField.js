import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { surfaces } from '../theme/surfaces';
import { formatMediumDate } from '../utils/formatDates';
import AppText from './AppText';
import FormField from './FormField';
import Icon from './Icon';
import Touchable from './Touchable';

export default function DateField({ label, value, onChange, DatePicker }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function handleChange(localDate) {
    setIsPickerOpen(false);
    onChange(localDate);
  }

  return (
    <FormField label={label}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={formatMediumDate(value)}
        onPress={togglePicker}
        style={surfaces.input}
      >
        <AppText style={styles.value}>{formatMediumDate(value)}</AppText>
        <Icon name="calendar-month-outline" size={22} />
      </Touchable>
      {isPickerOpen && <DatePicker value={value} onChange={handleChange} />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
