import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { radii } from '../../theme/spacing';

/** One item of a virtualized list whose items together look like a card. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
});
