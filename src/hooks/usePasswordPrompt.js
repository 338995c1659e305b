import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { confirmPassword } from '../store';

/**
 * An offline login has no token. `dispatchWithToken(thunk)` then opens the
 * prompt, and dispatches `thunk` again once the server accepts the password.
 * It resolves to the thunk's result, or to null when the user cancels.
 * `passwordPrompt` is PasswordDialog's props, or null while it is closed.
 */
export function usePasswordPrompt() {
  const dispatch = useDispatch();
  const [passwordPrompt, setPasswordPrompt] = useState(null);

  async function requestPassword() {
    const isConfirmed = await new Promise(resolve => {
      setPasswordPrompt({
        onCancel: () => resolve(false),
        onSubmit: async password => {
          const { failure } = await dispatch(confirmPassword(password));
          if (!failure) {
            resolve(true);
          }
          return failure;
        },
      });
    });
    setPasswordPrompt(null);
    return isConfirmed;
  }

  async function dispatchWithToken(thunk) {
    const result = await dispatch(thunk);
    if (result.failure?.code !== 'passwordRequired') {
      return result;
    }
    return (await requestPassword()) ? dispatch(thunk) : null;
  }

  return { dispatchWithToken, passwordPrompt };
}
