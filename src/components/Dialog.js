import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { palette } from '../theme/palette';
import { radii, spacing } from '../theme/spacing';
import AppText from './AppText';
import KeyboardAvoidingLayout from './KeyboardAvoidingLayout';

const FADE_DURATION_MS = 150;
const PADDING = 20;

/**
 * Visible while mounted. A tap outside doesn't dismiss it, so that a glove
 * can't discard typed text; `onDismiss` is for Android Back and screen readers.
 */
export default function Dialog({ title, actions, onDismiss, children }) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropColor={palette.scrim}
      backdropOpacity={1}
      backdropTransitionInTiming={FADE_DURATION_MS}
      deviceHeight={frame.height}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <KeyboardAvoidingLayout>
        <View
          style={[
            styles.safeArea,
            { marginBottom: insets.bottom, marginTop: insets.top },
          ]}
        >
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onDismiss}
            style={styles.dialog}
            testID="dialog"
          >
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              <AppText
                variant="heading"
                accessibilityRole="header"
                style={styles.title}
              >
                {title}
              </AppText>
              {children}
              <View style={styles.actions}>{actions}</View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingLayout>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  safeArea: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    backgroundColor: palette.card,
    borderRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: 420,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: spacing.md, padding: PADDING },
  title: { fontSize: 20 },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
