import { Anchor, Button, Divider } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { mdiKeyOutline } from '@mdi/js';
import { Link, useOutletContext } from 'react-router';
import { useLogInMutation } from '../../api/sessionApi.js';
import ApiForm from '../../components/ApiForm.jsx';
import Icon from '../../components/Icon.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import PasswordField from '../../components/PasswordField.jsx';
import { useApiForm } from '../../hooks/useApiForm.js';
import AdminIdentityFields, {
  ADMIN_IDENTITY_RULES,
} from './AdminIdentityFields.jsx';

export default function LoginPage() {
  const { isRegistrationEnabled } = useOutletContext();
  const [logIn] = useLogInMutation();
  const apiForm = useApiForm({
    initialValues: { orgCode: '', loginId: '', password: '' },
    validate: {
      ...ADMIN_IDENTITY_RULES,
      password: isNotEmpty('Enter your password.'),
    },
    submitValues: values => logIn(values).unwrap(),
  });
  const { form } = apiForm;

  return (
    <>
      <PageHeader
        title="Log in"
        description="For admins. Operators and leads use the phone app."
      />
      <ApiForm apiForm={apiForm} isGuarded={false}>
        <AdminIdentityFields form={form} />
        <PasswordField
          leftSection={<Icon path={mdiKeyOutline} />}
          {...form.getInputProps('password')}
        />
        <Button type="submit" mt="xs" loading={form.submitting}>
          Log in
        </Button>
      </ApiForm>
      <Anchor component={Link} to="/recover" mx="auto" fw={600}>
        Forgot your password?
      </Anchor>
      {isRegistrationEnabled && (
        <>
          <Divider label="New to Tallybay?" mt="xs" />
          <Button component={Link} to="/register" variant="outline">
            Register your organization
          </Button>
        </>
      )}
    </>
  );
}
