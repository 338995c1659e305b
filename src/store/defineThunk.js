import { convertToFailure } from './failures';

/**
 * Defines a thunk creator that calls `operation(context, argument)`. `context`
 * has `dispatch`, `getState`, `apiClient` and the adapters.
 *
 * Dispatching never throws. It returns the operation's result object, or
 * `{ failure }`; an adapter's error gets the failure code `fallbackCode`.
 */
export function defineThunk(operation, fallbackCode) {
  return argument => (dispatch, getState, dependencies) => {
    try {
      return operation({ ...dependencies, dispatch, getState }, argument) ?? {};
    } catch (error) {
      return { failure: convertToFailure(error, fallbackCode) };
    }
  };
}

/** defineThunk for an async `operation`. The promise never rejects. */
export function defineAsyncThunk(operation, fallbackCode) {
  return defineThunk((context, argument) =>
    operation(context, argument).then(
      result => result ?? {},
      error => ({ failure: convertToFailure(error, fallbackCode) }),
    ),
  );
}
