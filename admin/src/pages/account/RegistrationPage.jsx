import { Button, SimpleGrid, TextInput } from '@mantine/core';
import { useOutletContext } from 'react-router';
import { useRegisterOrganizationMutation } from '../../api/sessionApi.js';
import ApiForm from '../../components/ApiForm.jsx';
import Notice from '../../components/Notice.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useApiForm } from '../../hooks/useApiForm.js';
import RecoveryCodeStep from './RecoveryCodeStep.jsx';

export default function RegistrationPage() {
  const { isRegistrationEnabled } = useOutletContext();
  const [registerOrganization, { data: account }] =
    useRegisterOrganizationMutation();
  const apiForm = useApiForm({
    initialValues: {
      name: '',
      code: '',
      admin: { displayName: '', loginId: '', password: '' },
    },
    submitValues: values => registerOrganization(values).unwrap(),
  });
  const { form } = apiForm;

  if (account) {
    return (
      <RecoveryCodeStep title="Save your recovery code" account={account} />
    );
  }

  return (
    <>
      <PageHeader
        title="Register your organization"
        backLink={{ to: '/login', label: 'Log in' }}
      />
      {isRegistrationEnabled ? (
        <ApiForm apiForm={apiForm}>
          <TextInput
            label="Organization name"
            description="Printed on every quantity list."
            autoComplete="organization"
            autoFocus
            {...form.getInputProps('name')}
          />
          <TextInput
            label="Organization code"
            description="Everyone types it to log in. Keep it short, such as NORTHDOCK."
            spellCheck={false}
            {...form.getInputProps('code')}
          />
          <SimpleGrid cols={2} spacing="xs">
            <TextInput
              label="Your name"
              autoComplete="name"
              {...form.getInputProps('admin.displayName')}
            />
            <TextInput
              label="Admin ID"
              description="You log in with it."
              autoComplete="username"
              spellCheck={false}
              {...form.getInputProps('admin.loginId')}
            />
          </SimpleGrid>
          <PasswordField isNew {...form.getInputProps('admin.password')} />
          <Button type="submit" mt="xs" loading={form.submitting}>
            Register
          </Button>
        </ApiForm>
      ) : (
        <Notice color="blue" title="Registration is closed">
          Ask an admin of your organization to add an account for you.
        </Notice>
      )}
    </>
  );
}
