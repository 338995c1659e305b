import { isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';

export default function DescriptionList({ items }) {
  const hasOneColumn =
    useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
  return (
    <View style={styles.list}>
      {items.map(({ label, value, isFullWidth }) => (
        <View
          key={label}
          style={[
            styles.item,
            (isFullWidth || hasOneColumn) && styles.fullWidthItem,
          ]}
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
