import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import ErrorMessage from '../ErrorMessage';
import PasswordField from '../PasswordField';
import PillButton from '../PillButton';
import TextField from '../TextField';

const EMPTY_VALUES = {
  orgCode: '',
  terminalCode: '',
  loginId: '',
  password: '',
};

const REQUIRED_MESSAGES = {
  orgCode: 'Enter the organization code',
  terminalCode: 'Enter the terminal code',
  loginId: 'Enter your user ID',
  password: 'Enter your password',
};

const FIELD_NAMES_BY_FAILURE_CODE = {
  invalidCredentials: 'password',
  terminalNotRegistered: 'terminalCode',
};

const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

export default function SignInForm({
  boundOrgCode,
  needsTerminalCode,
  failure,
  isSubmitting,
  onSubmit,
}) {
  const [typedValues, setTypedValues] = useState(EMPTY_VALUES);
  const [isValidated, setIsValidated] = useState(false);
  const inputsByName = useRef({});

  const values = {
    ...typedValues,
    orgCode: boundOrgCode ?? typedValues.orgCode,
  };
  const fieldNames = Object.keys(EMPTY_VALUES).filter(
    name => name !== 'terminalCode' || needsTerminalCode,
  );
  const emptyFieldNames = fieldNames.filter(name => values[name].trim() === '');
  const failedFieldName = FIELD_NAMES_BY_FAILURE_CODE[failure?.code];

  function submitForm() {
    setIsValidated(true);
    if (emptyFieldNames.length > 0) {
      inputsByName.current[emptyFieldNames[0]].focus();
    } else if (!isSubmitting) {
      onSubmit(values);
    }
  }

  function getErrorMessage(name) {
    if (name === failedFieldName) {
      return failure.message;
    }
    return isValidated && emptyFieldNames.includes(name)
      ? REQUIRED_MESSAGES[name]
      : null;
  }

  function getFieldProps(name) {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      ref: input => {
        inputsByName.current[name] = input;
      },
      value: values[name],
      errorMessage: getErrorMessage(name),
      onChangeText: text =>
        setTypedValues(current => ({ ...current, [name]: text })),
      onSubmitEditing: nextName
        ? () => inputsByName.current[nextName].focus()
        : submitForm,
    };
  }

  return (
    <>
      <TextField
        label="Organization code"
        icon="domain"
        readOnly={Boolean(boundOrgCode)}
        {...CODE_INPUT_PROPS}
        {...getFieldProps('orgCode')}
      />
      {needsTerminalCode && (
        <TextField
          label="Terminal code"
          icon="cellphone"
          placeholder="Issued by your admin"
          {...CODE_INPUT_PROPS}
          {...getFieldProps('terminalCode')}
        />
      )}
      <TextField
        label="User ID"
        icon="account-outline"
        {...CODE_INPUT_PROPS}
        {...getFieldProps('loginId')}
      />
      <PasswordField {...getFieldProps('password')} />
      {!fieldNames.includes(failedFieldName) && (
        <ErrorMessage message={failure?.message} />
      )}
      <PillButton
        label="Log in"
        isBusy={isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
