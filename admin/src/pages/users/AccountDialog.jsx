import { Radio, Stack, TextInput } from '@mantine/core';
import { USER_ROLES } from '@tallybay/domain';
import FormDialog from '../../components/FormDialog.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { ROLE_TITLES } from './accountKinds.js';

const ROLE_DESCRIPTIONS = {
  operator: 'Scans, closes, prints and sends inspections.',
  lead: 'Can also reopen or delete an inspection before it’s sent.',
};

export default function AccountDialog({ kind, account, onClose }) {
  const apiForm = useRecordForm({
    collection: kind.collection,
    record: account,
    defaultValues: {
      displayName: '',
      loginId: '',
      ...(kind.hasRole && { role: 'operator' }),
      ...(!account && { password: '' }),
    },
    successMessage: 'Account saved',
    onSuccess: onClose,
  });
  const { form } = apiForm;

  return (
    <FormDialog
      title={`${account ? 'Edit' : 'Add'} ${kind.noun}`}
      apiForm={apiForm}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        data-autofocus
        {...form.getInputProps('displayName')}
      />
      <TextInput
        label={kind.loginIdLabel}
        description="They log in with it."
        autoComplete="off"
        spellCheck={false}
        {...form.getInputProps('loginId')}
      />
      {!account && <PasswordField isNew {...form.getInputProps('password')} />}
      {kind.hasRole && (
        <Radio.Group label="Role" {...form.getInputProps('role')}>
          <Stack gap="xs" mt={4}>
            {USER_ROLES.map(role => (
              <Radio
                key={role}
                value={role}
                label={ROLE_TITLES[role]}
                description={ROLE_DESCRIPTIONS[role]}
              />
            ))}
          </Stack>
        </Radio.Group>
      )}
    </FormDialog>
  );
}
