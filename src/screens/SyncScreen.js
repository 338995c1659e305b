import { formatQuantity, isLead } from '@tallybay/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import ActionCard from '../components/ActionCard';
import BottomActionBar from '../components/BottomActionBar';
import ConnectionChip from '../components/ConnectionChip';
import EmptyState from '../components/EmptyState';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import MastersCard from '../components/sync/MastersCard';
import PasswordDialog from '../components/sync/PasswordDialog';
import UnsentItemCard from '../components/sync/UnsentItemCard';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useHeaderIdentity } from '../hooks/useHeaderIdentity';
import { usePasswordPrompt } from '../hooks/usePasswordPrompt';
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
  const identity = useHeaderIdentity();
  const currentDate = useCurrentDate();
  const { dispatchWithToken, passwordPrompt } = usePasswordPrompt();
  const user = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  const masters = useSelector(selectMasters);
  const masterSync = useSelector(selectMasterSync);
  const unsentItems = useSelector(selectUnsentItems);
  const [lastSync, setLastSync] = useState({ isForced: false });

  async function runMasterSync({ isForced }) {
    setLastSync({ isForced });
    const result = await dispatchWithToken(syncMasters({ isForced }));
    if (result?.changedCounts) {
      setLastSync({ isForced, changedCounts: result.changedCounts });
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
    <ScreenLayout>
      <ScreenHeader identity={identity} title="Sync">
        <ConnectionChip isOnline={isOnline} />
      </ScreenHeader>
      <ScrollContent>
        {!isOnline && <Notice icon="wifi-off" message="No connection" />}
        <MastersCard
          masters={masters}
          masterSync={masterSync}
          changedCounts={lastSync.changedCounts}
          today={currentDate}
          isOnline={isOnline}
          onSync={() => runMasterSync({ isForced: false })}
          onRetry={() => runMasterSync(lastSync)}
        />
        {user && isLead(user) && (
          <ActionCard
            label="Force full sync"
            description="Download all masters again."
            icon="cloud-refresh-outline"
            disabled={!isOnline || masterSync.isSyncing}
            onPress={() => runMasterSync({ isForced: true })}
          />
        )}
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
            message="An inspection is listed here once you close it."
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
      {passwordPrompt && (
        <PasswordDialog userName={identity.userName} {...passwordPrompt} />
      )}
    </ScreenLayout>
  );
}
