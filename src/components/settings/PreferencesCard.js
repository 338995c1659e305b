import { PAPER_NAMES } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../SegmentedControl';
import SwitchRow from './SwitchRow';

const PAPER_OPTIONS = PAPER_NAMES.map(name => ({ label: name, value: name }));

export default function PreferencesCard({ settings, onChange }) {
  return (
    <Card style={styles.card}>
      <SwitchRow
        label="Scan sound"
        description="Vibration stays on either way."
        value={settings.isScanSoundOn}
        onChange={isScanSoundOn => onChange({ isScanSoundOn })}
      />
      <View style={styles.divider} />
      <SwitchRow
        label="Camera on by default"
        description="Turn off if you use a Bluetooth scanner."
        value={settings.isCameraOnByDefault}
        onChange={isCameraOnByDefault => onChange({ isCameraOnByDefault })}
      />
      <View style={styles.divider} />
      <View>
        <AppText variant="bodyBold">Default printer paper</AppText>
        <AppText variant="secondary">
          For customers with no document setting.
        </AppText>
      </View>
      <SegmentedControl
        options={PAPER_OPTIONS}
        value={settings.defaultPaper}
        onChange={defaultPaper => onChange({ defaultPaper })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  divider: { backgroundColor: palette.border, height: 1 },
});
