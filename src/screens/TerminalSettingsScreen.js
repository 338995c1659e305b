import { canEditInspection, isLead } from '@tallybay/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionCard from '../components/ActionCard';
import AppText from '../components/AppText';
import BottomActionBar from '../components/BottomActionBar';
import ConfirmationDialog from '../components/ConfirmationDialog';
import PillButton from '../components/PillButton';
import ScrollContent from '../components/ScrollContent';
import AccountCard from '../components/settings/AccountCard';
import PreferencesCard from '../components/settings/PreferencesCard';
import { useAdapters } from '../hooks/useAdapters';
import ScreenFrame from '../navigation/ScreenFrame';
import {
  logOut,
  resetTerminal,
  selectHome,
  selectSettings,
  selectTerminal,
  selectUser,
  updateSettings,
} from '../store';
import { showErrorToast } from '../utils/toasts';

// Home lists every open inspection, whatever its date.
function selectOpenInspection(state) {
  const { todayInspections, olderUnsentInspections } = selectHome(state);
  return [...todayInspections, ...olderUnsentInspections].find(
    canEditInspection,
  );
}

export default function TerminalSettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { deviceInfo } = useAdapters();
  const user = useSelector(selectUser);
  const terminal = useSelector(selectTerminal);
  const settings = useSelector(selectSettings);
  const openInspection = useSelector(selectOpenInspection);
  const [dialogName, setDialogName] = useState(null);

  // A logout or a reset clears these before navigation removes the screen.
  if (!user || !terminal) {
    return null;
  }

  function closeDialog() {
    setDialogName(null);
  }

  async function runThunk(thunk) {
    closeDialog();
    const { failure } = await dispatch(thunk);
    if (failure) {
      showErrorToast(failure.message);
    }
  }

  function showOpenInspection() {
    closeDialog();
    navigation.navigate('CaseScan', { inspectionId: openInspection.id });
  }

  return (
    <ScreenFrame title="Settings" needsKeyboard={Boolean(dialogName)}>
      <ScrollContent>
        <AccountCard user={user} terminal={terminal} />
        <PreferencesCard
          settings={settings}
          onChange={changes => runThunk(updateSettings(changes))}
        />
        {isLead(user) && (
          <ActionCard
            label="Reset terminal"
            icon="cellphone-remove"
            isDestructive
            onPress={() => setDialogName('reset')}
          />
        )}
        <AppText variant="secondary" style={styles.version}>
          Version {deviceInfo.getAppVersion()} on {deviceInfo.getDeviceModel()}
        </AppText>
      </ScrollContent>
      <BottomActionBar isAboveTabBar>
        <PillButton
          label="Logout"
          icon="logout"
          variant="outlined"
          onPress={() =>
            setDialogName(openInspection ? 'logoutBlocked' : 'logout')
          }
        />
      </BottomActionBar>
      {dialogName === 'logout' && (
        <ConfirmationDialog
          title="Log out?"
          message="Unsent inspections stay on this terminal, and the next user can send them."
          confirmLabel="Log out"
          onConfirm={() => runThunk(logOut())}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'logoutBlocked' && (
        <ConfirmationDialog
          title="An inspection is still open"
          message={`Close or discard the inspection for ${openInspection.customerName} before you log out.`}
          confirmLabel="Go to inspection"
          onConfirm={showOpenInspection}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'reset' && (
        <ConfirmationDialog
          title="Reset this terminal?"
          message="This erases the masters, inspections, settings and logins on this phone. Sent results stay on the server. The next login needs a terminal code."
          confirmLabel="Erase and reset"
          isDestructive
          onConfirm={() => runThunk(resetTerminal())}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
