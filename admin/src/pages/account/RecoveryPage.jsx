import { Button, Text, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { mdiKeyOutline, mdiLifebuoy } from '@mdi/js';
import { useRecoverAccountMutation } from '../../api/sessionApi.js';
import ApiForm from '../../components/ApiForm.jsx';
import Icon from '../../components/Icon.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useApiForm } from '../../hooks/useApiForm.js';
import AdminIdentityFields, {
  ADMIN_IDENTITY_RULES,
} from './AdminIdentityFields.jsx';
import RecoveryCodeStep from './RecoveryCodeStep.jsx';

export default function RecoveryPage() {
  const [recoverAccount, { data: account }] = useRecoverAccountMutation();
  const apiForm = useApiForm({
    initialValues: { orgCode: '', loginId: '', recoveryCode: '', password: '' },
    validate: {
      ...ADMIN_IDENTITY_RULES,
      recoveryCode: isNotEmpty('Enter your recovery code.'),
    },
    submitValues: values => recoverAccount(values).unwrap(),
  });
  const { form } = apiForm;

  if (account) {
    return (
      <RecoveryCodeStep title="Save your new recovery code" account={account} />
    );
  }

  return (
    <>
      <PageHeader
        title="Set a new password"
        backLink={{ to: '/login', label: 'Log in' }}
      />
      <ApiForm apiForm={apiForm} isGuarded={false}>
        <AdminIdentityFields form={form} />
        <TextInput
          label="Recovery code"
          autoComplete="off"
          spellCheck={false}
          leftSection={<Icon path={mdiLifebuoy} />}
          {...form.getInputProps('recoveryCode')}
        />
        <PasswordField
          isNew
          label="New password"
          leftSection={<Icon path={mdiKeyOutline} />}
          {...form.getInputProps('password')}
        />
        <Button type="submit" mt="xs" loading={form.submitting}>
          Set password
        </Button>
      </ApiForm>
      <Text size="sm" c="dimmed">
        No recovery code? Another admin can reset your password under Users, and
        so can whoever runs your Tallybay server.
      </Text>
    </>
  );
}
