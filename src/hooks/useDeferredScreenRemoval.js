import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const MAX_DELAY_MS = 3000;

/** Delays leaving the screen while `isBlocked`, by at most MAX_DELAY_MS. */
export function useDeferredScreenRemoval(isBlocked) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);

  usePreventRemove(isBlocked, ({ data }) =>
    setDeferredAction(current => current ?? data.action),
  );

  useEffect(() => {
    if (!deferredAction) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => navigation.dispatch(deferredAction),
      isBlocked ? MAX_DELAY_MS : 0,
    );
    return () => clearTimeout(timeoutId);
  }, [deferredAction, isBlocked, navigation]);
}
