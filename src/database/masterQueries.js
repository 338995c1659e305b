// One statement returns a customer with its active formats, in matching order.
const SELECT_CUSTOMERS_WITH_FORMATS = `
  SELECT id, name, ignored_prefixes AS ignoredPrefixes,
    (SELECT json_group_array(json_object(
       'id', label_formats.id, 'symbology', symbology, 'length', length,
       'prefix', prefix, 'storeCodeStart', store_code_start,
       'storeCodeLength', store_code_length, 'serialStart', serial_start,
       'serialLength', serial_length) ORDER BY format_ids.key)
     FROM json_each(label_format_ids) AS format_ids
     JOIN label_formats ON label_formats.id = format_ids.value
     WHERE label_formats.active) AS labelFormats
  FROM customers`;

function parseCustomerRow(row) {
  return {
    ...row,
    ignoredPrefixes: JSON.parse(row.ignoredPrefixes),
    labelFormats: JSON.parse(row.labelFormats),
  };
}

export function getCustomerWithFormats(database, customerId) {
  return parseCustomerRow(
    database.getFirstSync(`${SELECT_CUSTOMERS_WITH_FORMATS} WHERE id = ?`, [
      customerId,
    ]),
  );
}

export function listOtherCustomersWithFormats(database, customerId) {
  return database
    .getAllSync(
      `${SELECT_CUSTOMERS_WITH_FORMATS} WHERE active AND id <> ? ORDER BY name`,
      [customerId],
    )
    .map(parseCustomerRow);
}

export function listActiveCustomers(database) {
  return database.getAllSync(
    `SELECT id, code, name FROM customers WHERE active
     ORDER BY name COLLATE NOCASE, code`,
  );
}

export function countActiveStores(database) {
  return database.getFirstSync(
    `SELECT count(*) AS storeCount FROM stores
     WHERE active AND customer_id IN (SELECT id FROM customers WHERE active)`,
  ).storeCount;
}

/** A forced sync can leave an inactive store with the code of an active one. */
export function findStoreByCode(database, customerId, codeKey) {
  return database.getFirstSync(
    `SELECT id, code, name, active FROM stores
     WHERE customer_id = ? AND code_key = ?
     ORDER BY active DESC, updated_at DESC`,
    [customerId, codeKey],
  );
}

/** Returns `[{ symbology }]` for the organization's active formats. */
export function listFormatSymbologies(database) {
  return database.getAllSync(
    'SELECT DISTINCT symbology FROM label_formats WHERE active',
  );
}

export function findDocumentSetting(database, customerId) {
  const row = database.getFirstSync(
    `SELECT title, layout, show_serials AS showSerials,
            footer_text AS footerText, paper
     FROM document_settings
     WHERE active
       AND id = (SELECT document_setting_id FROM customers WHERE id = ?)`,
    [customerId],
  );
  return row && { ...row, showSerials: Boolean(row.showSerials) };
}

export function getSyncState(database) {
  return database.getFirstSync(
    `SELECT master_version AS masterVersion,
            last_master_sync_at AS lastMasterSyncAt,
            failure_code AS failureCode, failure_detail AS failureDetail
     FROM sync_state`,
  );
}
