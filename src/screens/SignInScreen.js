import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Notice from '../components/Notice';
import SignInForm from '../components/signIn/SignInForm';
import SignInLayout from '../components/signIn/SignInLayout';
import StatusChip from '../components/StatusChip';
import {
  logIn,
  selectIsOnline,
  selectNeedsTerminalCode,
  selectSessionFailure,
  selectTerminal,
} from '../store';
import { spacing } from '../theme/spacing';
import { showSuccessToast } from '../utils/toasts';

export default function SignInScreen() {
  const dispatch = useDispatch();
  const terminal = useSelector(selectTerminal);
  const needsTerminalCode = useSelector(selectNeedsTerminalCode);
  const sessionFailure = useSelector(selectSessionFailure);
  const isOnline = useSelector(selectIsOnline);
  const [failure, setFailure] = useState(sessionFailure);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCredentials(credentials) {
    Keyboard.dismiss();
    setFailure(null);
    setIsSubmitting(true);
    const result = await dispatch(logIn(credentials));
    setIsSubmitting(false);
    setFailure(result.failure);
    if (result.isOffline) {
      showSuccessToast('Logged in offline');
    }
  }

  return (
    <SignInLayout>
      <View style={styles.heading}>
        <AppText variant="heading" accessibilityRole="header">
          Log in
        </AppText>
        {!needsTerminalCode && (
          <View style={styles.terminal}>
            <StatusChip label={terminal.name} tone="blue" icon="cellphone" />
          </View>
        )}
      </View>
      {!isOnline && (
        <Notice
          icon="wifi-off"
          message={
            needsTerminalCode
              ? 'No connection. Connect to register this terminal.'
              : 'No connection. You can log in if you logged in here in the last 7 days.'
          }
        />
      )}
      <SignInForm
        boundOrgCode={terminal?.orgCode}
        needsTerminalCode={needsTerminalCode}
        failure={failure}
        isSubmitting={isSubmitting}
        onSubmit={submitCredentials}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'space-between',
  },
  terminal: { flexShrink: 1 },
});
