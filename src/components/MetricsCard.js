import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../theme/palette';
import { spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import AppText from './AppText';
import CompactText from './CompactText';

export default function MetricsCard({ metrics }) {
  return (
    <View style={[surfaces.card, styles.card]}>
      {metrics.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.dividedCell]}
        >
          <AppText
            variant="count"
            color={tone ? tones[tone].foreground : palette.navy}
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {value}
          </AppText>
          <CompactText variant="secondary" style={styles.label}>
            {label}
          </CompactText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  cell: { alignItems: 'center', flex: 1, paddingHorizontal: spacing.xs },
  dividedCell: { borderLeftColor: palette.border, borderLeftWidth: 1 },
  label: { textAlign: 'center' },
});
