import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { CONTROL_HEIGHT, spacing } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import AppText from '../AppText';
import StoreRow from '../storeTable/StoreRow';
import StoreTableHeader from '../storeTable/StoreTableHeader';
import { getCodeColumnWidth } from '../storeTable/storeTableLayout';

// In viewport heights. FlatList visits every mounted row after each scan.
const WINDOW_SIZE = 5;

/** Scrolls to the highlighted row again whenever `totalCases` changes. */
export default function LiveStoreTable({
  storeRows,
  highlightedStoreId,
  totalCases,
}) {
  const listRef = useRef(null);
  const fontScale = useCompactFontScale();
  // A constant height lets the list scroll to a row that it hasn't rendered.
  const rowHeight = Math.round(CONTROL_HEIGHT * fontScale);
  const codeWidth = getCodeColumnWidth(storeRows, fontScale);
  const highlightedIndex = storeRows.findIndex(
    storeRow => storeRow.id === highlightedStoreId,
  );

  const scrollToHighlightedRow = useCallback(() => {
    if (highlightedIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: highlightedIndex,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [highlightedIndex]);
  useEffect(scrollToHighlightedRow, [scrollToHighlightedRow, totalCases]);

  return (
    <View style={styles.container}>
      <View style={[surfaces.card, styles.card]}>
        <StoreTableHeader codeWidth={codeWidth} />
        <FlatList
          ref={listRef}
          data={storeRows}
          renderItem={({ item }) => (
            <StoreRow
              storeRow={item}
              codeWidth={codeWidth}
              height={rowHeight}
              isHighlighted={item.id === highlightedStoreId}
            />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          ListEmptyComponent={
            <AppText variant="secondary" style={styles.emptyMessage}>
              This customer has no stores. Ask an admin to add them, then sync
              masters.
            </AppText>
          }
          keyboardShouldPersistTaps="always"
          onLayout={scrollToHighlightedRow}
          testID="store-table"
          windowSize={WINDOW_SIZE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  card: { flexShrink: 1, overflow: 'hidden' },
  emptyMessage: { padding: spacing.lg, textAlign: 'center' },
});
