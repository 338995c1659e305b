import { PasswordInput } from '@mantine/core';

export default function PasswordField({ isNew, ...inputProps }) {
  return (
    <PasswordInput
      label="Password"
      description={isNew && 'At least 8 characters.'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      visibilityToggleButtonProps={{
        'aria-label': 'Show password',
        tabIndex: 0,
      }}
      {...inputProps}
    />
  );
}
