import { Button, Checkbox, DownloadTrigger, Stack, Text } from '@mantine/core';
import { mdiDownloadOutline } from '@mdi/js';
import { useState } from 'react';
import CodeDisplay from '../../components/CodeDisplay.jsx';
import Icon from '../../components/Icon.jsx';

function formatRecoveryFile({ organization, admin, recoveryCode }) {
  return [
    `Tallybay: ${window.location.origin}/recover`,
    `Organization code: ${organization.code}`,
    `Admin ID: ${admin.loginId}`,
    `Recovery code: ${recoveryCode}`,
  ].join('\n');
}

export default function RecoveryCodePanel({ account, onContinue }) {
  const [isSaved, setIsSaved] = useState(false);

  return (
    <Stack>
      <Text c="dimmed">
        Tallybay sends no email. If you forget your password, this code lets you
        set a new one. It works once, and it’s shown only now.
      </Text>
      <CodeDisplay label="Recovery code" code={account.recoveryCode}>
        <DownloadTrigger
          data={formatRecoveryFile(account)}
          fileName="tallybay-recovery-code.txt"
          mimeType="text/plain"
        >
          {({ download }) => (
            <Button
              variant="subtle"
              size="compact-sm"
              leftSection={<Icon path={mdiDownloadOutline} size={18} />}
              onClick={download}
            >
              Download
            </Button>
          )}
        </DownloadTrigger>
      </CodeDisplay>
      <Checkbox
        label="I have saved this code"
        checked={isSaved}
        onChange={event => setIsSaved(event.currentTarget.checked)}
      />
      <Button disabled={!isSaved} onClick={onContinue}>
        Continue
      </Button>
    </Stack>
  );
}
