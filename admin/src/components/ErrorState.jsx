import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiFileQuestionOutline } from '@mdi/js';
import { getErrorMessage } from '../api/apiErrors.js';
import EmptyState from './EmptyState.jsx';

export default function ErrorState({ error, onRetry }) {
  // A query's parameters come from the URL, so a 400 means a malformed link.
  if (error.status === 404 || error.status === 400) {
    return (
      <EmptyState
        icon={mdiFileQuestionOutline}
        title="Not found"
        description="Nothing in your organization has this address. Check the link, or choose a page from the menu."
      />
    );
  }

  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        color="red"
        title="Couldn’t load this"
        description={getErrorMessage(error)}
      >
        <Button variant="outline" onClick={onRetry}>
          Try again
        </Button>
      </EmptyState>
    </div>
  );
}
