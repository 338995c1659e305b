import { StyleSheet, View } from 'react-native';
import { palette, tones } from '../theme/palette';
import { CARD_PADDING, spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A secondary action. The main actions of a screen are in BottomActionBar. */
export default function ActionCard({
  label,
  description,
  icon,
  isDestructive = false,
  disabled,
  onPress,
}) {
  const color = isDestructive ? tones.red.foreground : palette.navy;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      style={[surfaces.card, styles.card]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyBold" color={color}>
          {label}
        </AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: CARD_PADDING,
  },
  text: { flex: 1 },
});
