-- Up Migration

-- A shipment is all inspections of one customer and shipping date. Its totals
-- are derived: recountShipment rewrites them while it holds this row's lock, so
-- that lists and reports never read scans.
CREATE TABLE shipments (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  ship_date date NOT NULL,
  -- True when nothing counts toward the shipment, which hides it from lists.
  is_empty boolean NOT NULL DEFAULT true,
  inspection_count integer NOT NULL DEFAULT 0,
  total_cases integer NOT NULL DEFAULT 0,
  overlap_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, ship_date, customer_id),
  FOREIGN KEY (org_id, customer_id) REFERENCES customers
);

CREATE TABLE shipment_stores (
  org_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  store_id uuid NOT NULL,
  cases integer NOT NULL,
  overlap_count integer NOT NULL,
  PRIMARY KEY (org_id, shipment_id, store_id),
  FOREIGN KEY (org_id, shipment_id) REFERENCES shipments,
  FOREIGN KEY (org_id, store_id) REFERENCES stores
);

-- One row per inspection id, at its highest revision. The cancellation of an id
-- that was never received has no content, so those columns are nullable.
CREATE TABLE inspections (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  revision integer NOT NULL,
  cancelled boolean NOT NULL DEFAULT false,
  sent_by_user_id uuid NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  terminal_id uuid,
  user_id uuid,
  customer_id uuid,
  ship_date date,
  shipment_id uuid,
  memo text NOT NULL DEFAULT '',
  -- created_at and closed_at are from the phone's clock.
  created_at timestamptz,
  closed_at timestamptz,
  total_cases integer NOT NULL DEFAULT 0,
  scan_count integer NOT NULL DEFAULT 0,
  exclusion_reason text,
  excluded_at timestamptz,
  excluded_by_admin_id uuid,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN cancelled THEN 'cancelled'
      WHEN excluded_at IS NOT NULL THEN 'excluded'
      ELSE 'counted'
    END
  ) STORED,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, sent_by_user_id) REFERENCES users,
  FOREIGN KEY (org_id, terminal_id) REFERENCES terminals,
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, customer_id) REFERENCES customers,
  FOREIGN KEY (org_id, shipment_id) REFERENCES shipments,
  FOREIGN KEY (org_id, excluded_by_admin_id) REFERENCES admins,
  CHECK (cancelled OR num_nulls(terminal_id, user_id, customer_id, ship_date) = 0)
);

CREATE INDEX inspections_by_ship_date ON inspections (org_id, ship_date, received_at, id);
CREATE INDEX inspections_by_shipment ON inspections (org_id, shipment_id);

CREATE TABLE scans (
  org_id uuid NOT NULL,
  inspection_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  -- A copy of the inspection's ship_date, for the two search indexes.
  ship_date date NOT NULL,
  id uuid NOT NULL,
  raw text NOT NULL,
  -- raw_key and serial_key are the results of getLabelKey.
  raw_key text COLLATE "C" NOT NULL,
  label_format_id uuid,
  store_id uuid,
  serial text,
  serial_key text COLLATE "C",
  result text NOT NULL,
  void boolean NOT NULL,
  is_counted boolean NOT NULL GENERATED ALWAYS AS (result = 'ok' AND NOT void) STORED,
  source text NOT NULL,
  scanned_at timestamptz NOT NULL,
  user_id uuid NOT NULL,
  voided_at timestamptz,
  voided_by_user_id uuid,
  PRIMARY KEY (org_id, inspection_id, sequence_number),
  FOREIGN KEY (org_id, inspection_id) REFERENCES inspections,
  FOREIGN KEY (org_id, label_format_id) REFERENCES label_formats,
  FOREIGN KEY (org_id, store_id) REFERENCES stores,
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, voided_by_user_id) REFERENCES users
);

-- A B-tree entry has at most 2704 bytes and a key can be longer, so these index
-- a prefix. org_id is second so that the planner never prefers them to the
-- primary key for reading an inspection.
CREATE INDEX scans_by_raw ON scans (left(raw_key, 128), org_id, ship_date);
CREATE INDEX scans_by_serial ON scans (left(serial_key, 128), org_id, ship_date);

-- One row per stored revision, cancellations excepted. Rows never change, so a
-- later revision can't alter the usage of a month that has been invoiced.
CREATE TABLE upload_receipts (
  org_id uuid NOT NULL,
  inspection_id uuid NOT NULL,
  revision integer NOT NULL,
  -- The terminal of the sender's token.
  terminal_id uuid NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, inspection_id, revision),
  FOREIGN KEY (org_id, inspection_id) REFERENCES inspections,
  FOREIGN KEY (org_id, terminal_id) REFERENCES terminals
);

CREATE INDEX upload_receipts_by_time ON upload_receipts (org_id, received_at);
