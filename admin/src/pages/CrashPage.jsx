import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import EmptyState from '../components/EmptyState.jsx';

/** Shown after a render error, or when a deployment has replaced a page's chunk. */
export default function CrashPage() {
  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        color="red"
        title="This page couldn’t be shown"
        description="Check the connection and reload. Everything that you saved is safe."
      >
        <Button onClick={() => window.location.reload()}>Reload</Button>
      </EmptyState>
    </div>
  );
}
