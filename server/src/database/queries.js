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

/** Returns one page of `sql`, a SELECT with a unique ORDER BY and no LIMIT. */
export async function queryPage(database, sql, values, { page, pageSize }) {
  const items = await queryRows(
    database,
    `${sql} LIMIT $${values.length + 1} OFFSET $${values.length + 2}`,
    [...values, pageSize, (page - 1) * pageSize],
  );
  const { totalCount } = await queryRow(
    database,
    `SELECT count(*) AS "totalCount" FROM (${sql}) AS matching_rows`,
    values,
  );
  return { items, totalCount };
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
