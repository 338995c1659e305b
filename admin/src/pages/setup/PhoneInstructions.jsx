import { List, SimpleGrid, Stack } from '@mantine/core';
import { useOutletContext } from 'react-router';
import { useGetSetupChecklistQuery } from '../../api/collectionsApi.js';
import CodeDisplay from '../../components/CodeDisplay.jsx';
import { useFirstActiveRecord } from './useFirstActiveRecord.js';

const POLLING_INTERVAL_MS = 3000;

export default function PhoneInstructions() {
  const { organization } = useOutletContext();
  const terminal = useFirstActiveRecord('terminals');
  const user = useFirstActiveRecord('users');
  // This step completes on the phone, so no request of this page announces it.
  useGetSetupChecklistQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });

  return (
    <Stack gap="sm" pl={{ base: 'lg', sm: 68 }} pr="lg" pb="lg">
      {terminal && user && (
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="xs">
          <CodeDisplay label="Organization code" code={organization.code} />
          <CodeDisplay label="Terminal code" code={terminal.code} />
          <CodeDisplay label="User ID" code={user.loginId} />
        </SimpleGrid>
      )}
      <List type="ordered" spacing={4}>
        <List.Item>Log in with these three and the user’s password.</List.Item>
        <List.Item>
          On the Sync tab, tap <b>Sync masters</b>.
        </List.Item>
        <List.Item>
          On Home, tap <b>New inspection</b> and scan your label. Tap{' '}
          <b>Finish</b>, then <b>Close inspection</b>.
        </List.Item>
        <List.Item>
          On the Sync tab, tap <b>Send results</b>. This page will show when it
          arrives.
        </List.Item>
      </List>
    </Stack>
  );
}
