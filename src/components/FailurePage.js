import { StyleSheet } from 'react-native';
import AppText from './AppText';
import BottomActionBar from './BottomActionBar';
import EmptyState from './EmptyState';
import PillButton from './PillButton';
import ScreenLayout from './ScreenLayout';
import ScrollContent from './ScrollContent';
import StatusBarBackground from './StatusBarBackground';

export default function FailurePage({ title, message, detail, onRetry }) {
  return (
    <ScreenLayout>
      <StatusBarBackground />
      <ScrollContent>
        <EmptyState
          icon="alert-octagon"
          tone="red"
          title={title}
          message={message}
        >
          <AppText variant="secondary" selectable style={styles.detail}>
            {detail}
          </AppText>
        </EmptyState>
      </ScrollContent>
      <BottomActionBar>
        <PillButton label="Try again" icon="refresh" onPress={onRetry} />
      </BottomActionBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  detail: { textAlign: 'center' },
});
