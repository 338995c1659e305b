import { StyleSheet } from 'react-native';
import { palette } from '../../theme/palette';
import { radii } from '../../theme/spacing';
import CompactText from '../CompactText';
import Touchable from '../Touchable';

export default function KeypadKey({
  title,
  accessibilityLabel = title,
  isControl = false,
  onPress,
}) {
  const wordVariant = isControl ? 'title' : 'secondaryBold';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.key, isControl && styles.controlKey]}
    >
      <CompactText
        variant={title.length === 1 ? 'heading' : wordVariant}
        color={isControl ? palette.inverseText : palette.text}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {title}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.inputBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  controlKey: { backgroundColor: palette.slate, borderColor: palette.slate },
});
