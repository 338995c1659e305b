-- Up Migration

-- A shipment's comparison with its plan. The columns are null without a plan.
ALTER TABLE shipments
  ADD COLUMN plan_kind text,
  ADD COLUMN planned_cases bigint,
  ADD COLUMN missing_cases bigint,
  ADD COLUMN extra_cases integer;

ALTER TABLE shipment_stores
  ADD COLUMN planned_cases integer,
  ADD COLUMN missing_cases integer,
  ADD COLUMN extra_cases integer;

CREATE TABLE shipment_missing_labels (
  org_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  store_id uuid NOT NULL,
  label text COLLATE "C" NOT NULL,
  PRIMARY KEY (org_id, shipment_id, store_id, label),
  FOREIGN KEY (org_id, shipment_id) REFERENCES shipments
);
