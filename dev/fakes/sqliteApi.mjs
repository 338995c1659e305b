const NAMED_PARAMETER_PATTERN = /\$\w+/g;
const WRITE_PATTERN =
  /\b(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|COMMIT)\b|user_version\s*=/;

export function isWriteStatement(sql) {
  return WRITE_PATTERN.test(sql);
}

function normalizeValue(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

// expo-sqlite ignores a key that `sql` doesn't name, and binds a missing key as NULL.
function normalizeParameters(sql, parameters = []) {
  if (Array.isArray(parameters)) {
    return parameters.map(normalizeValue);
  }
  const names = sql.match(NAMED_PARAMETER_PATTERN) ?? [];
  return Object.fromEntries(
    names.map(name => [name, normalizeValue(parameters[name])]),
  );
}

/** Builds expo-sqlite's synchronous API on another SQLite binding. */
export function createSqliteApi({ executeScript, runStatement, queryRows }) {
  function getAllSync(sql, parameters) {
    return queryRows(sql, normalizeParameters(sql, parameters));
  }

  return {
    execSync: executeScript,
    runSync: (sql, parameters) =>
      runStatement(sql, normalizeParameters(sql, parameters)),
    getAllSync,
    getFirstSync: (sql, parameters) => getAllSync(sql, parameters)[0] ?? null,
    // As in expo-sqlite, the result of `task` is discarded, and a nested call
    // rolls back the outer transaction.
    withTransactionSync(task) {
      try {
        executeScript('BEGIN');
        task();
        executeScript('COMMIT');
      } catch (error) {
        executeScript('ROLLBACK');
        throw error;
      }
    },
  };
}
