import { useFocusEffect } from '@react-navigation/native';
import { formatQuantity, isLead } from '@tallybay/domain';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import ActionCard from '../components/ActionCard';
import BottomActionBar from '../components/BottomActionBar';
import ConnectionChip from '../components/ConnectionChip';
import EmptyState from '../components/EmptyState';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import MastersCard from '../components/sync/MastersCard';
import PasswordDialog from '../components/sync/PasswordDialog';
import UnsentItemCard from '../components/sync/UnsentItemCard';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { usePasswordPrompt } from '../hooks/usePasswordPrompt';
import ScreenFrame from '../navigation/ScreenFrame';
import {
  selectIsOnline,
  selectMasters,
  selectMasterSync,
  selectUnsentItems,
  selectUser,
  sendResults,
  syncMasters,
} from '../store';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

function reportSendResult({ sentCount, failedCount, failure }) {
  if (failure) {
    showErrorToast(failure.message);
  } else if (failedCount > 0) {
    showErrorToast(`${formatQuantity(failedCount, 'inspection')} not sent`);
  } else if (sentCount > 0) {
    showSuccessToast(`${formatQuantity(sentCount, 'inspection')} sent`);
  }
}

export default function SyncScreen() {
  const currentDate = useCurrentDate();
  const { dispatchWithToken, passwordPrompt } = usePasswordPrompt();
  const user = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  const masters = useSelector(selectMasters);
  const masterSync = useSelector(selectMasterSync);
  const unsentItems = useSelector(selectUnsentItems);
  const [wasSyncForced, setWasSyncForced] = useState(false);
  const [changedCounts, setChangedCounts] = useState(null);

  // On a later visit, the list of received masters would look current.
  useFocusEffect(useCallback(() => setChangedCounts(null), []));

  async function runMasterSync({ isForced }) {
    setWasSyncForced(isForced);
    setChangedCounts(null);
    const result = await dispatchWithToken(syncMasters({ isForced }));
    if (result?.changedCounts) {
      setChangedCounts(result.changedCounts);
      showSuccessToast('Masters synced');
    } else if (result) {
      showErrorToast('Masters not synced');
    }
  }

  async function runSend(options) {
    const result = await dispatchWithToken(sendResults(options));
    if (result) {
      reportSendResult(result);
    }
  }

  return (
    <ScreenFrame
      title="Sync"
      headerAccessory={<ConnectionChip isOnline={isOnline} />}
      needsKeyboard={Boolean(passwordPrompt)}
    >
      <ScrollContent>
        {!isOnline && <Notice icon="wifi-off" message="No connection" />}
        <MastersCard
          masters={masters}
          masterSync={masterSync}
          changedCounts={changedCounts}
          today={currentDate}
          isOnline={isOnline}
          onSync={() => runMasterSync({ isForced: false })}
          onRetry={() => runMasterSync({ isForced: wasSyncForced })}
        />
        <SectionTitle>Unsent inspections</SectionTitle>
        {unsentItems.map(item => (
          <UnsentItemCard
            key={item.id}
            item={item}
            canRetry={isOnline}
            onRetry={() => runSend({ inspectionId: item.id })}
          />
        ))}
        {unsentItems.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            tone="green"
            title="Nothing to send"
            message="Closed inspections wait here until you send them."
          />
        )}
        {user && isLead(user) && (
          <ActionCard
            label="Force full sync"
            description="Download all masters again."
            icon="cloud-refresh-outline"
            disabled={!isOnline || masterSync.isSyncing}
            onPress={() => runMasterSync({ isForced: true })}
          />
        )}
      </ScrollContent>
      <BottomActionBar isAboveTabBar>
        <PillButton
          label="Send results"
          icon="cloud-upload-outline"
          isBusy={unsentItems.some(item => item.status === 'sending')}
          disabled={!isOnline || unsentItems.length === 0}
          onPress={() => runSend()}
        />
      </BottomActionBar>
      {user && passwordPrompt && (
        <PasswordDialog userName={user.displayName} {...passwordPrompt} />
      )}
    </ScreenFrame>
  );
}
