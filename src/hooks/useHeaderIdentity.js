import { useSelector } from 'react-redux';
import { selectTerminal, selectUser } from '../store';

/** Returns ScreenHeader's `identity`. The names are empty during a logout. */
export function useHeaderIdentity() {
  const terminal = useSelector(selectTerminal);
  const user = useSelector(selectUser);
  return {
    terminalName: terminal?.name ?? '',
    userName: user?.displayName ?? '',
  };
}
