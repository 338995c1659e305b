import { canEditInspection, formatCount } from '@tallybay/domain';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionCard from '../components/ActionCard';
import BottomActionBar from '../components/BottomActionBar';
import ConnectionChip from '../components/ConnectionChip';
import EmptyState from '../components/EmptyState';
import InspectionSection from '../components/home/InspectionSection';
import MetricsCard from '../components/MetricsCard';
import Notice from '../components/Notice';
import PillButton from '../components/PillButton';
import ScrollContent from '../components/ScrollContent';
import Touchable from '../components/Touchable';
import { useCurrentDate } from '../hooks/useCurrentDate';
import ScreenFrame from '../navigation/ScreenFrame';
import {
  refreshInspectionList,
  selectHome,
  selectIsOnline,
  selectMasters,
  selectUnsentCount,
} from '../store';
import { formatTimeOrDate, formatWeekdayDate } from '../utils/formatDates';

export default function InspectionListScreen({ navigation }) {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const { today, todayInspections, olderUnsentInspections, todayCases } =
    useSelector(selectHome);
  const { lastMasterSyncAt } = useSelector(selectMasters);
  const unsentCount = useSelector(selectUnsentCount);
  const isOnline = useSelector(selectIsOnline);
  const [failure, setFailure] = useState(null);

  const refreshList = useCallback(() => {
    setFailure(dispatch(refreshInspectionList()).failure);
  }, [dispatch]);

  const isListOutdated = today !== currentDate;
  useEffect(() => {
    if (isListOutdated) {
      refreshList();
    }
  }, [isListOutdated, refreshList]);

  function openInspection(inspection) {
    const routeName = canEditInspection(inspection)
      ? 'CaseScan'
      : 'InspectionSummary';
    navigation.navigate(routeName, { inspectionId: inspection.id });
  }

  function openSync() {
    navigation.navigate('Sync');
  }

  const hasSynced = lastMasterSyncAt !== null;
  const isEmpty = todayInspections.length + olderUnsentInspections.length === 0;
  const metrics = [
    { label: 'Cases today', value: formatCount(todayCases) },
    {
      label: 'Unsent',
      value: formatCount(unsentCount),
      tone: unsentCount > 0 ? 'orange' : null,
    },
    {
      label: 'Last sync',
      value: hasSynced ? formatTimeOrDate(lastMasterSyncAt, today) : 'Never',
    },
  ];

  return (
    <ScreenFrame
      title={formatWeekdayDate(today)}
      headerAccessory={!isOnline && <ConnectionChip isOnline={false} />}
    >
      <ScrollContent>
        {isListOutdated && failure && (
          <Notice tone="red" message={failure.message} onPress={refreshList} />
        )}
        <MetricsCard metrics={metrics} />
        <InspectionSection
          title="Today"
          inspections={todayInspections}
          onSelect={openInspection}
        />
        <InspectionSection
          title="Not sent yet"
          inspections={olderUnsentInspections}
          onSelect={openInspection}
        />
        {isEmpty && (
          <EmptyState
            icon="package-variant-closed"
            message="No inspections yet. Sync masters, then start one."
          >
            {!hasSynced && (
              <PillButton
                label="Go to Sync"
                icon="sync"
                variant="outlined"
                onPress={openSync}
              />
            )}
          </EmptyState>
        )}
        {hasSynced && (
          <ActionCard
            label="Earlier inspections"
            icon="history"
            onPress={() => navigation.navigate('EarlierInspections')}
          />
        )}
      </ScrollContent>
      <BottomActionBar isAboveTabBar>
        {hasSynced ? (
          <PillButton
            label="New inspection"
            icon="plus"
            onPress={() => navigation.navigate('NewInspection')}
          />
        ) : (
          <Touchable
            accessible={false}
            accessibilityRole="none"
            onPress={openSync}
            style={styles.syncLink}
          >
            <PillButton label="New inspection" icon="plus" disabled />
          </Touchable>
        )}
      </BottomActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // A tap on the disabled button leads to the step that enables it.
  syncLink: { pointerEvents: 'box-only' },
});
