import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import AppText from './AppText';

export default function DescriptionList({ items }) {
  return (
    <View style={styles.list}>
      {items.map(({ label, value, isFullWidth }) => (
        <View
          key={label}
          style={[styles.item, isFullWidth && styles.fullWidthItem]}
        >
          <AppText variant="secondary">{label}</AppText>
          {isValidElement(value) ? (
            value
          ) : (
            <AppText variant="bodyBold">{value}</AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  item: { paddingRight: spacing.sm, width: '50%' },
  fullWidthItem: { width: '100%' },
});
