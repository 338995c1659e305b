/**
 * Runs `task` in a transaction and returns its result, which
 * withTransactionSync discards. Calls must not be nested.
 */
export function runInTransaction(database, task) {
  let result;
  database.withTransactionSync(() => {
    result = task();
  });
  return result;
}
