import { ScrollView, StyleSheet } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import PillButton from '../PillButton';

const DENIED_TEXTS = {
  title: 'Camera access is off',
  explanation:
    'Tallybay uses the camera only to read labels. Allow it in system settings.',
};
const UNAVAILABLE_TEXTS = {
  title: 'The camera is not available',
  explanation: 'Labels can still be read with a Bluetooth scanner.',
};

export default function CameraPermissionPanel({
  hasCamera,
  onOpenSettings,
  onUseScannerOnly,
}) {
  const { title, explanation } = hasCamera ? DENIED_TEXTS : UNAVAILABLE_TEXTS;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always"
      style={styles.panel}
    >
      <AppText variant="title" accessibilityRole="header">
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.explanation}>
        {explanation}
      </AppText>
      {hasCamera && (
        <PillButton
          label="Open system settings"
          icon="cog"
          onPress={onOpenSettings}
        />
      )}
      <PillButton
        label="Use Bluetooth scanner only"
        icon="bluetooth"
        variant="outlined"
        onPress={onUseScannerOnly}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: palette.card, flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.lg },
  explanation: { marginBottom: spacing.xs },
});
