import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../../theme/spacing';
import { describeCaseCount } from '../../utils/describeCases';
import CompactText from '../CompactText';
import Icon from '../Icon';
import CaseCount from './CaseCount';
import { storeTableStyles } from './storeTableLayout';

/** With a `height`, long text is cut after two lines; otherwise the row grows. */
function StoreRow({ storeRow, codeWidth, height, isHighlighted = false }) {
  const { code, name, cases, plannedCases, isComplete } = storeRow;
  const lineCount = height ? 2 : undefined;
  const countText = describeCaseCount(cases, plannedCases);
  return (
    <View
      accessible
      accessibilityLabel={`${code} ${name}, ${countText}${isComplete ? ', complete' : ''}`}
      aria-selected={isHighlighted}
      style={[
        storeTableStyles.row,
        styles.row,
        height ? { height } : styles.growingRow,
        isHighlighted && styles.highlightedRow,
      ]}
      testID={`store-row-${code}`}
    >
      {isHighlighted && <View style={styles.highlightBar} />}
      <CompactText
        variant="bodyBold"
        numberOfLines={lineCount}
        style={{ width: codeWidth }}
      >
        {code}
      </CompactText>
      <CompactText
        numberOfLines={lineCount}
        style={storeTableStyles.nameColumn}
      >
        {name}
      </CompactText>
      {isComplete && (
        <Icon name="check-circle" size={20} color={tones.green.foreground} />
      )}
      <View>
        <CaseCount
          cases={cases}
          plannedCases={plannedCases}
          variant="count"
          testID={`store-cases-${code}`}
        />
      </View>
    </View>
  );
}

export default memo(StoreRow);

const styles = StyleSheet.create({
  row: { borderColor: palette.border, borderTopWidth: 1 },
  growingRow: { minHeight: CONTROL_HEIGHT, paddingVertical: spacing.sm },
  highlightedRow: { backgroundColor: tones.green.background },
  highlightBar: {
    backgroundColor: tones.green.foreground,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: 5,
  },
});
