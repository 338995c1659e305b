import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette } from '../theme/palette';
import { spacing } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import { FONT_SCALE_LIMIT, textVariants } from '../theme/typography';
import FormField from './FormField';
import Icon from './Icon';

export default function TextField({
  label,
  icon,
  hint,
  errorMessage,
  accessory,
  multiline = false,
  readOnly = false,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          surfaces.input,
          readOnly && styles.readOnly,
          isFocused && styles.focused,
          errorMessage && surfaces.invalidInput,
        ]}
      >
        {icon && <Icon name={icon} size={22} />}
        <TextInput
          accessibilityLabel={label}
          editable={!readOnly}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          multiline={multiline}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={palette.slate}
          style={[
            textVariants.body,
            styles.input,
            multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {readOnly ? <Icon name="lock-outline" size={22} /> : accessory}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  readOnly: { backgroundColor: palette.muted },
  focused: { borderColor: palette.navy },
  input: {
    alignSelf: 'stretch',
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { maxHeight: 160, minHeight: 88, textAlignVertical: 'top' },
});
