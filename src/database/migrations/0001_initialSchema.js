// Codes are TEXT so that leading zeros survive. Times are ISO 8601 in UTC, and
// dates are local YYYY-MM-DD strings.
export default `
CREATE TABLE terminal (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  id TEXT NOT NULL,
  org_id TEXT NOT NULL,
  org_code TEXT NOT NULL,
  org_name TEXT NOT NULL,
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  bound_at TEXT NOT NULL,
  latest_seen_at TEXT NOT NULL
);

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  login_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL,
  last_online_login_at TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE sync_state (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  master_version INTEGER NOT NULL DEFAULT 0,
  last_master_sync_at TEXT,
  failure_code TEXT,
  failure_detail TEXT
);
INSERT INTO sync_state (singleton) VALUES (1);

CREATE TABLE label_formats (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  symbology TEXT NOT NULL,
  length INTEGER,
  prefix TEXT,
  store_code_start INTEGER NOT NULL,
  store_code_length INTEGER NOT NULL,
  serial_start INTEGER NOT NULL,
  serial_length INTEGER NOT NULL,
  active INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE document_settings (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  layout TEXT NOT NULL,
  show_serials INTEGER NOT NULL,
  footer_text TEXT NOT NULL,
  paper TEXT NOT NULL,
  active INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  label_format_ids TEXT NOT NULL, -- JSON array, in matching order
  document_setting_id TEXT,
  active INTEGER NOT NULL,
  updated_at TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE stores (
  id TEXT PRIMARY KEY,
  customer_id TEXT NOT NULL,
  code TEXT NOT NULL,
  code_key TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  active INTEGER NOT NULL,
  updated_at TEXT NOT NULL
);
-- Not unique: two stores can exchange their codes within one sync.
CREATE INDEX stores_by_code ON stores (customer_id, code_key);

CREATE TABLE inspections (
  id TEXT PRIMARY KEY,
  terminal_id TEXT NOT NULL,
  user_id TEXT NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers,
  ship_date TEXT NOT NULL,
  memo TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'closed', 'sent')),
  revision INTEGER NOT NULL DEFAULT 1,
  total_cases INTEGER NOT NULL DEFAULT 0,
  scan_count INTEGER NOT NULL DEFAULT 0,
  created_date TEXT NOT NULL,
  created_at TEXT NOT NULL,
  closed_at TEXT,
  sent_at TEXT,
  size_bytes INTEGER,
  send_attempted INTEGER NOT NULL DEFAULT 0,
  failure_code TEXT,
  failure_detail TEXT
);
CREATE UNIQUE INDEX one_open_inspection_per_customer
  ON inspections (customer_id) WHERE state = 'open';
CREATE INDEX inspections_by_state ON inspections (state, ship_date);
CREATE INDEX inspections_by_ship_date ON inspections (ship_date);
CREATE INDEX inspections_by_created_date ON inspections (created_date);

-- Deleted inspections that the server may have received, until it acknowledges.
CREATE TABLE cancellations (
  id TEXT PRIMARY KEY,
  revision INTEGER NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers,
  ship_date TEXT NOT NULL,
  failure_code TEXT,
  failure_detail TEXT
);

-- The primary key keeps an inspection's scans on adjacent pages.
CREATE TABLE scans (
  inspection_id TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  sequence_number INTEGER NOT NULL,
  id TEXT NOT NULL,
  raw TEXT NOT NULL,
  raw_key TEXT NOT NULL,
  label_format_id TEXT,
  store_id TEXT REFERENCES stores,
  store_code TEXT,
  serial TEXT,
  serial_key TEXT,
  result TEXT NOT NULL,
  source TEXT NOT NULL,
  user_id TEXT NOT NULL,
  scanned_at TEXT NOT NULL,
  void INTEGER NOT NULL DEFAULT 0,
  voided_at TEXT,
  voided_by_user_id TEXT,
  PRIMARY KEY (inspection_id, sequence_number)
) WITHOUT ROWID;
CREATE UNIQUE INDEX one_counted_scan_per_serial
  ON scans (inspection_id, store_id, serial_key) WHERE result = 'ok' AND void = 0;
CREATE UNIQUE INDEX one_counted_scan_per_raw
  ON scans (inspection_id, raw_key) WHERE result = 'ok' AND void = 0;

-- A store has a row from its first ok scan on, even after that scan is voided.
CREATE TABLE store_counts (
  inspection_id TEXT NOT NULL REFERENCES inspections ON DELETE CASCADE,
  store_id TEXT NOT NULL,
  cases INTEGER NOT NULL,
  PRIMARY KEY (inspection_id, store_id)
) WITHOUT ROWID;

-- Only these triggers write store_counts, total_cases and scan_count. They run
-- in the statement that changes scans, so the counts always equal a recount.
CREATE TRIGGER count_inserted_scan AFTER INSERT ON scans
BEGIN
  UPDATE inspections
  SET scan_count = scan_count + 1,
      total_cases = total_cases + (NEW.result = 'ok' AND NEW.void = 0)
  WHERE id = NEW.inspection_id;

  INSERT INTO store_counts (inspection_id, store_id, cases)
  SELECT NEW.inspection_id, NEW.store_id, 1 - NEW.void WHERE NEW.result = 'ok'
  ON CONFLICT DO UPDATE SET cases = cases + excluded.cases;
END;

CREATE TRIGGER subtract_voided_scan AFTER UPDATE OF void ON scans
WHEN NEW.result = 'ok' AND OLD.void = 0 AND NEW.void = 1
BEGIN
  UPDATE inspections SET total_cases = total_cases - 1
  WHERE id = NEW.inspection_id;

  UPDATE store_counts SET cases = cases - 1
  WHERE inspection_id = NEW.inspection_id AND store_id = NEW.store_id;
END;
`;
