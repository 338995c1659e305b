import {
  createSearchPattern,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';
import { requireRecord } from '../http/apiErrors.js';

const SYNC_COLUMNS = `id, title, layout, show_serials AS "showSerials",
  footer_text AS "footerText", paper, active, updated_at AS "updatedAt"`;

const MANAGEMENT_COLUMNS = `${SYNC_COLUMNS},
  ARRAY(
    SELECT json_build_object('id', id, 'name', name) FROM customers
    WHERE org_id = document_settings.org_id AND document_setting_id = document_settings.id
    ORDER BY code_key
  ) AS customers`;

export function listDocumentSettings(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM document_settings
     WHERE org_id = $1 AND title ILIKE $2 AND active = coalesce($3, active)
     ORDER BY title, id`,
    [orgId, createSearchPattern(query.search), query.active],
    query,
  );
}

export function listChangedDocumentSettings(database, orgId, sinceVersion) {
  return queryRows(
    database,
    `SELECT ${SYNC_COLUMNS} FROM document_settings
     WHERE org_id = $1 AND master_version > $2
     ORDER BY title, id`,
    [orgId, sinceVersion],
  );
}

export function findDocumentSetting(database, orgId, id) {
  return queryRow(
    database,
    `SELECT ${MANAGEMENT_COLUMNS} FROM document_settings WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );
}

export async function requireDocumentSetting(database, orgId, id) {
  const documentSetting = await findDocumentSetting(database, orgId, id);
  return requireRecord(documentSetting, 'document setting', id);
}

export function upsertDocumentSetting(
  client,
  orgId,
  documentSetting,
  masterVersion,
) {
  return queryRow(
    client,
    `INSERT INTO document_settings (org_id, id, title, layout, show_serials,
       footer_text, paper, active, master_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (org_id, id) DO UPDATE SET
       title = $3, layout = $4, show_serials = $5, footer_text = $6, paper = $7,
       active = $8, master_version = $9, updated_at = now()
     RETURNING ${MANAGEMENT_COLUMNS}`,
    [
      orgId,
      documentSetting.id,
      documentSetting.title,
      documentSetting.layout,
      documentSetting.showSerials,
      documentSetting.footerText,
      documentSetting.paper,
      documentSetting.active,
      masterVersion,
    ],
  );
}
