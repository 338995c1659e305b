import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatLocalDate, parseLocalDate } from '@tallybay/domain';
import { useEffect, useEffectEvent } from 'react';

export default function AndroidDateDialog({ value, onChange }) {
  // Opening the dialog again for a new onChange would reset its selection.
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(value),
      onValueChange: (event, date) => handleChange(formatLocalDate(date)),
      onDismiss: () => handleChange(value),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}
