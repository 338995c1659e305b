import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { tones } from '../theme/palette';
import { spacing } from '../theme/spacing';
import AppText from './AppText';
import Icon from './Icon';

export default function ErrorMessage({ message }) {
  // Neither VoiceOver nor TalkBack announces the alert role when it appears.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      accessibilityRole="alert"
      accessibilityLabel={message}
      style={styles.row}
    >
      <Icon name="alert-circle" size={18} color={tones.red.foreground} />
      <AppText
        variant="bodyBold"
        color={tones.red.foreground}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
