import { TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { mdiAccountOutline, mdiDomain } from '@mdi/js';
import Icon from '../../components/Icon.jsx';

export const ADMIN_IDENTITY_RULES = {
  orgCode: isNotEmpty('Enter your organization code.'),
  loginId: isNotEmpty('Enter your admin ID.'),
};

export default function AdminIdentityFields({ form }) {
  return (
    <>
      <TextInput
        label="Organization code"
        name="orgCode"
        autoFocus
        spellCheck={false}
        leftSection={<Icon path={mdiDomain} />}
        {...form.getInputProps('orgCode')}
      />
      <TextInput
        label="Admin ID"
        autoComplete="username"
        spellCheck={false}
        leftSection={<Icon path={mdiAccountOutline} />}
        {...form.getInputProps('loginId')}
      />
    </>
  );
}
