import { Stack, Tabs } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useMatch, useNavigate } from 'react-router';
import DialogButton from '../../components/DialogButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import AccountDialog from './AccountDialog.jsx';
import { ADMIN_ACCOUNTS, USER_ACCOUNTS } from './accountKinds.js';
import AccountTable from './AccountTable.jsx';

export default function UsersPage() {
  const navigate = useNavigate();
  const kind = useMatch(ADMIN_ACCOUNTS.path) ? ADMIN_ACCOUNTS : USER_ACCOUNTS;

  return (
    <>
      <PageHeader
        title="Users"
        description="Operators and leads log in on the phones, and admins on this site. Add as many as you need."
      >
        <DialogButton
          icon={mdiPlus}
          renderDialog={onClose => (
            <AccountDialog kind={kind} onClose={onClose} />
          )}
        >
          Add {kind.noun}
        </DialogButton>
      </PageHeader>
      <Tabs value={kind.path} onChange={path => navigate(path)}>
        <Tabs.List>
          {[USER_ACCOUNTS, ADMIN_ACCOUNTS].map(({ path, title }) => (
            <Tabs.Tab key={path} value={path}>
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel key={kind.path} value={kind.path} pt="md">
          <Stack>
            <AccountTable kind={kind} />
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
