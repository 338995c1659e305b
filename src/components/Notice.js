import { StyleSheet, View } from 'react-native';
import { tones } from '../theme/palette';
import {
  CARD_PADDING,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../theme/spacing';
import CompactText from './CompactText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Notice({
  message,
  tone = 'orange',
  icon = 'alert',
  onPress,
}) {
  const { foreground, background, border } = tones[tone];
  const style = [
    styles.notice,
    { backgroundColor: background, borderColor: border },
  ];
  const content = (
    <>
      <Icon name={icon} size={18} color={foreground} />
      <CompactText variant="bodyBold" color={foreground} style={styles.message}>
        {message}
      </CompactText>
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable accessibilityLabel={message} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
