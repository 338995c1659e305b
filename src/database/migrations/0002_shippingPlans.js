export default `
ALTER TABLE customers ADD COLUMN ignored_prefixes TEXT NOT NULL DEFAULT '[]';
ALTER TABLE inspections ADD COLUMN difference_reason TEXT;

CREATE TABLE shipping_plans (
  id TEXT PRIMARY KEY,
  customer_id TEXT NOT NULL,
  ship_date TEXT NOT NULL,
  kind TEXT NOT NULL,
  active INTEGER NOT NULL,
  UNIQUE (customer_id, ship_date)
) WITHOUT ROWID;

-- One row per store for both kinds of plan, so a scan never counts plan lines.
CREATE TABLE planned_stores (
  plan_id TEXT NOT NULL REFERENCES shipping_plans ON DELETE CASCADE,
  store_id TEXT NOT NULL,
  cases INTEGER NOT NULL,
  PRIMARY KEY (plan_id, store_id)
) WITHOUT ROWID;

CREATE TABLE planned_labels (
  plan_id TEXT NOT NULL REFERENCES shipping_plans ON DELETE CASCADE,
  store_id TEXT NOT NULL,
  label_key TEXT NOT NULL,
  label TEXT NOT NULL,
  PRIMARY KEY (plan_id, store_id, label_key),
  UNIQUE (plan_id, label_key)
) WITHOUT ROWID;
`;
