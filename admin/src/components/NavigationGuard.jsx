import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import DiscardChangesDialog from './DiscardChangesDialog.jsx';

/** Asks before the browser leaves a page whose `form` has unsaved changes. */
export default function NavigationGuard({ form }) {
  // isDirty is read on navigation: a save navigates before the next render.
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      form.isDirty() && currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <DiscardChangesDialog
        onDiscard={blocker.proceed}
        onKeep={blocker.reset}
      />
    )
  );
}
