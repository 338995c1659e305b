import { Button, Card, CopyButton, Group, Text } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import Icon from './Icon.jsx';

/** A code that someone will type elsewhere. `children` are buttons beside Copy. */
export default function CodeDisplay({ label, code, children }) {
  return (
    <Card role="group" aria-label={label} padding="md" ta="center">
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text component="code" ff="text" fz={22} fw={800} lts={1} c="navy">
        {code}
      </Text>
      <Group justify="center" gap="xs" mt={4}>
        <CopyButton value={code}>
          {({ copied, copy }) => (
            <Button
              variant="subtle"
              size="compact-sm"
              leftSection={
                <Icon path={copied ? mdiCheck : mdiContentCopy} size={16} />
              }
              onClick={copy}
            >
              {copied ? 'Copied' : 'Copy'}
            </Button>
          )}
        </CopyButton>
        {children}
      </Group>
    </Card>
  );
}
