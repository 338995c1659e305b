import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../theme/palette';
import { spacing } from '../theme/spacing';
import IconButton from './IconButton';
import TextField from './TextField';

export default function PasswordField(textFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      icon="key-outline"
      autoCapitalize="none"
      // Terminals are shared, so the system must not offer to save the password.
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color={palette.slate}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md },
});
