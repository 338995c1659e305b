import { StyleSheet } from 'react-native';
import { CARD_PADDING, spacing } from '../../theme/spacing';

const CODE_CHARACTER_WIDTH = 11.5;
const MIN_CODE_COLUMN_LENGTH = 4;
const MAX_CODE_COLUMN_LENGTH = 7;

/** Returns a width that fits the longest code, so that the names align. */
export function getCodeColumnWidth(storeRows, fontScale) {
  const longestCodeLength = storeRows.reduce(
    (length, storeRow) => Math.max(length, storeRow.code.length),
    MIN_CODE_COLUMN_LENGTH,
  );
  const columnLength = Math.min(longestCodeLength, MAX_CODE_COLUMN_LENGTH);
  return columnLength * CODE_CHARACTER_WIDTH * fontScale;
}

export const storeTableStyles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
  },
  nameColumn: { flex: 1 },
});
