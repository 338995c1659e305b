import { normalizeStoreCode } from '@tallybay/domain';
import { deactivateRecentPlans, replacePlans } from './shippingPlans';
import { runInTransaction } from './transaction';

// Each collection is bound as one JSON array, because every statement is a
// native call. SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.

function saveLabelFormats(database, labelFormats) {
  database.runSync(
    `INSERT INTO label_formats (id, kind, name, symbology, length, prefix,
                                store_code_start, store_code_length,
                                serial_start, serial_length, active)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'name',
            value ->> 'symbology', value ->> 'length', value ->> 'prefix',
            value ->> 'storeCodeStart', value ->> 'storeCodeLength',
            value ->> 'serialStart', value ->> 'serialLength', value ->> 'active'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       kind = excluded.kind, name = excluded.name,
       symbology = excluded.symbology, length = excluded.length,
       prefix = excluded.prefix, store_code_start = excluded.store_code_start,
       store_code_length = excluded.store_code_length,
       serial_start = excluded.serial_start,
       serial_length = excluded.serial_length, active = excluded.active`,
    [JSON.stringify(labelFormats)],
  );
}

function saveDocumentSettings(database, documentSettings) {
  database.runSync(
    `INSERT INTO document_settings (id, title, layout, show_serials,
                                    footer_text, paper, active)
     SELECT value ->> 'id', value ->> 'title', value ->> 'layout',
            value ->> 'showSerials', value ->> 'footerText', value ->> 'paper',
            value ->> 'active'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       title = excluded.title, layout = excluded.layout,
       show_serials = excluded.show_serials, footer_text = excluded.footer_text,
       paper = excluded.paper, active = excluded.active`,
    [JSON.stringify(documentSettings)],
  );
}

function saveCustomers(database, customers) {
  database.runSync(
    `INSERT INTO customers (id, code, name, label_format_ids, ignored_prefixes,
                            document_setting_id, active, updated_at)
     SELECT value ->> 'id', value ->> 'code', value ->> 'name',
            value -> 'labelFormatIds', value -> 'ignoredPrefixes',
            value ->> 'documentSettingId', value ->> 'active',
            value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       code = excluded.code, name = excluded.name,
       label_format_ids = excluded.label_format_ids,
       ignored_prefixes = excluded.ignored_prefixes,
       document_setting_id = excluded.document_setting_id,
       active = excluded.active, updated_at = excluded.updated_at`,
    [JSON.stringify(customers)],
  );
}

function saveStores(database, stores) {
  const keyedStores = stores.map(store => ({
    ...store,
    codeKey: normalizeStoreCode(store.code),
  }));
  database.runSync(
    `INSERT INTO stores (id, customer_id, code, code_key, name, sort_order,
                         active, updated_at)
     SELECT value ->> 'id', value ->> 'customerId', value ->> 'code',
            value ->> 'codeKey', value ->> 'name', value ->> 'sortOrder',
            value ->> 'active', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       code = excluded.code, code_key = excluded.code_key, name = excluded.name,
       sort_order = excluded.sort_order, active = excluded.active,
       updated_at = excluded.updated_at`,
    [JSON.stringify(keyedStores)],
  );
}

function deactivateMasters(database) {
  database.execSync(`
    UPDATE label_formats SET active = 0;
    UPDATE document_settings SET active = 0;
    UPDATE customers SET active = 0;
    UPDATE stores SET active = 0;
  `);
}

/**
 * Saves a masters response and its version in one transaction. With
 * `isFullSnapshot`, records absent from `masters` become inactive.
 */
export function saveMasters(database, masters, { isFullSnapshot, syncedAt }) {
  runInTransaction(database, () => {
    if (isFullSnapshot) {
      deactivateMasters(database);
      deactivateRecentPlans(database, syncedAt);
    }
    saveLabelFormats(database, masters.labelFormats);
    saveDocumentSettings(database, masters.documentSettings);
    saveCustomers(database, masters.customers);
    saveStores(database, masters.stores);
    replacePlans(database, masters.shippingPlans);
    database.runSync(
      `UPDATE sync_state
       SET master_version = ?, last_master_sync_at = ?,
           failure_code = NULL, failure_detail = NULL`,
      [masters.masterVersion, syncedAt.toISOString()],
    );
  });
}

export function saveMasterSyncFailure(database, { code, detail }) {
  database.runSync(
    'UPDATE sync_state SET failure_code = ?, failure_detail = ?',
    [code, detail],
  );
}
