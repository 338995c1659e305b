import { Avatar, Group, Menu, Text, UnstyledButton } from '@mantine/core';
import { mdiAccountOutline, mdiLogout } from '@mdi/js';
import { Link } from 'react-router';
import { useLogOutMutation } from '../api/sessionApi.js';
import Icon from '../components/Icon.jsx';
import { showErrorToast } from '../utils/toasts.js';

export default function AccountMenu({ session: { organization, admin } }) {
  const [logOut] = useLogOutMutation();

  return (
    <Menu position="bottom-end" width={200}>
      <Menu.Target>
        <UnstyledButton title="Account menu" miw={0}>
          <Group component="span" gap="sm" wrap="nowrap">
            <Text span truncate>
              {organization.name}
            </Text>
            <Avatar
              component="span"
              name={admin.displayName}
              variant="white"
              color="navy"
              size={34}
            />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          component={Link}
          to="/account"
          leftSection={<Icon path={mdiAccountOutline} />}
        >
          Your account
        </Menu.Item>
        <Menu.Item
          leftSection={<Icon path={mdiLogout} />}
          onClick={() => logOut().unwrap().catch(showErrorToast)}
        >
          Log out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
