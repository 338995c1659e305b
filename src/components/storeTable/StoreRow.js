import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../../theme/spacing';
import { fonts } from '../../theme/typography';
import { describeCaseCount } from '../../utils/describeCases';
import CompactText from '../CompactText';
import Icon from '../Icon';
import CaseCount from './CaseCount';
import { storeTableStyles } from './storeTableLayout';

const COMPLETE_STATUS = {
  icon: 'check-circle',
  tone: tones.green,
  text: 'complete',
};
const OVER_PLAN_STATUS = {
  icon: 'alert-circle-check',
  tone: tones.blue,
  text: 'over the plan',
};

function getPlanStatus({ cases, plannedCases, isComplete }) {
  if (isComplete) {
    return COMPLETE_STATUS;
  }
  // An incomplete store with equal counts has a label that the plan doesn't list.
  const hasExtraCase =
    plannedCases !== null && cases > 0 && cases >= plannedCases;
  return hasExtraCase ? OVER_PLAN_STATUS : null;
}

/**
 * With a `height`, long text is cut after two lines; otherwise the row grows.
 * `children` are below the name.
 */
function StoreRow({
  storeRow,
  codeWidth,
  height,
  isHighlighted = false,
  children,
}) {
  const { code, name, cases, plannedCases } = storeRow;
  const lineCount = height ? 2 : undefined;
  const countText = describeCaseCount(cases, plannedCases);
  const planStatus = getPlanStatus(storeRow);
  const { foreground, background } = planStatus?.tone ?? tones.green;
  return (
    <View
      accessible
      accessibilityLabel={`${code} ${name}, ${countText}${planStatus ? `, ${planStatus.text}` : ''}`}
      aria-selected={isHighlighted}
      style={[
        storeTableStyles.row,
        styles.row,
        height ? { height } : styles.growingRow,
        isHighlighted && { backgroundColor: background },
      ]}
      testID={`store-row-${code}`}
    >
      {isHighlighted && (
        <View style={[styles.highlightBar, { backgroundColor: foreground }]} />
      )}
      <CompactText
        variant="bodyBold"
        numberOfLines={lineCount}
        style={{ width: codeWidth }}
      >
        {code}
      </CompactText>
      <View style={storeTableStyles.nameColumn}>
        <CompactText numberOfLines={lineCount} style={styles.name}>
          {name}
        </CompactText>
        {children}
      </View>
      {planStatus && (
        <Icon name={planStatus.icon} size={20} color={foreground} />
      )}
      <View>
        <CaseCount
          cases={cases}
          plannedCases={plannedCases}
          variant="count"
          style={cases === 0 && styles.zeroCount}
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
  name: { lineHeight: 21 },
  zeroCount: { color: palette.slate, fontFamily: fonts.semiBold },
  highlightBar: {
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: 5,
  },
});
