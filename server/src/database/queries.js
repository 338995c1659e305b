// `database` is the pool, or the client of a transaction.

export async function queryRows(database, sql, values) {
  const { rows } = await database.query(sql, values);
  return rows;
}

/** Returns the first row, or null when there is none. */
export async function queryRow(database, sql, values) {
  const [row = null] = await queryRows(database, sql, values);
  return row;
}

async function countRows(database, sql, values) {
  // PostgreSQL would sort the subquery, and run the joins that only the order needs.
  const unorderedSql = sql.slice(0, sql.lastIndexOf('ORDER BY'));
  const { count } = await queryRow(
    database,
    `SELECT count(*) FROM (${unorderedSql}) AS matching_rows`,
    values,
  );
  return count;
}

/** Returns one page of `sql`, a SELECT that ends with a unique ORDER BY. */
export async function queryPage(database, sql, values, { page, pageSize }) {
  const items = await queryRows(
    database,
    `${sql} LIMIT $${values.length + 1} OFFSET $${values.length + 2}`,
    [...values, pageSize, (page - 1) * pageSize],
  );
  const isOnlyPage = page === 1 && items.length < pageSize;
  return {
    items,
    totalCount: isOnlyPage
      ? items.length
      : await countRows(database, sql, values),
  };
}

/** Returns the ILIKE pattern that matches `search` literally, at any offset. */
export function createSearchPattern(search) {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Awaits `query`, and replaces a violation of a named constraint with its error. */
export async function mapConstraintErrors(query, errorFactoriesByConstraint) {
  try {
    return await query;
  } catch (error) {
    throw errorFactoriesByConstraint[error.constraint]?.() ?? error;
  }
}
