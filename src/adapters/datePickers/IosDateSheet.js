import DateTimePicker from '@react-native-community/datetimepicker';
import { formatLocalDate, parseLocalDate } from '@tallybay/domain';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import BottomActionBar from '../../components/BottomActionBar';
import PillButton from '../../components/PillButton';
import { palette } from '../../theme/palette';
import { radii, spacing } from '../../theme/spacing';

export default function IosDateSheet({ value, onChange }) {
  // The calendar also changes its value when the month wheel turns, so Done confirms it.
  const [selectedDate, setSelectedDate] = useState(() => parseLocalDate(value));

  return (
    <Modal transparent animationType="fade">
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <DateTimePicker
            style={styles.calendar}
            mode="date"
            display="inline"
            accentColor={palette.navy}
            value={selectedDate}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
          <BottomActionBar>
            <PillButton
              label="Cancel"
              variant="outlined"
              onPress={() => onChange(value)}
            />
            <PillButton
              label="Done"
              onPress={() => onChange(formatLocalDate(selectedDate))}
            />
          </BottomActionBar>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  calendar: { alignSelf: 'center' },
});
