-- Up Migration

ALTER TABLE customers ADD COLUMN ignored_prefixes text[] NOT NULL DEFAULT '{}';
ALTER TABLE inspections ADD COLUMN difference_reason text;

-- A plan keeps its id when it is replaced, and its lines when it is withdrawn.
CREATE TABLE shipping_plans (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  ship_date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('counts', 'labels')),
  -- Totals of the lines, written with them, so that the list reads no lines.
  store_count integer NOT NULL,
  total_cases bigint NOT NULL,
  active boolean NOT NULL DEFAULT true,
  master_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, ship_date, customer_id),
  FOREIGN KEY (org_id, customer_id) REFERENCES customers
);

-- A plan of counts has one line per store, and a plan of labels one per case.
CREATE TABLE shipping_plan_lines (
  org_id uuid NOT NULL,
  plan_id uuid NOT NULL,
  line_number integer NOT NULL,
  store_id uuid NOT NULL,
  cases integer NOT NULL CHECK (cases > 0),
  label text CHECK (label IS NULL OR cases = 1),
  -- The result of getLabelKey.
  label_key text COLLATE "C" CHECK ((label IS NULL) = (label_key IS NULL)),
  PRIMARY KEY (org_id, plan_id, line_number),
  FOREIGN KEY (org_id, plan_id) REFERENCES shipping_plans,
  FOREIGN KEY (org_id, store_id) REFERENCES stores
);
