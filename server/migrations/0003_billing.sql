-- Up Migration

CREATE TABLE billing_details (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  company_name text NOT NULL,
  contact text NOT NULL,
  address text NOT NULL,
  tax_id text NOT NULL
);

-- An invoice holds a copy of everything that it prints, so that later changes
-- to the billing details, terminals or deployment settings leave it as issued.
CREATE TABLE invoices (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- One series without gaps for the deployment, which is the issuer.
  sequence_number integer NOT NULL UNIQUE,
  number text NOT NULL UNIQUE
    GENERATED ALWAYS AS ('TB-' || lpad(sequence_number::text, 7, '0')) STORED,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  issue_date date NOT NULL,
  due_date date NOT NULL,
  issuer text NOT NULL,
  bank_details text NOT NULL,
  billing_details jsonb NOT NULL,
  terminal_names text[] NOT NULL,
  currency text NOT NULL,
  -- 2 for USD, 0 for JPY, 3 for KWD.
  minor_unit_digits integer NOT NULL,
  price_minor_units bigint NOT NULL CHECK (price_minor_units > 0),
  total_minor_units bigint NOT NULL
    GENERATED ALWAYS AS (price_minor_units * cardinality(terminal_names)) STORED,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, month)
);

CREATE FUNCTION reject_invoice_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% of invoice % is not allowed: invoices are immutable',
    TG_OP, OLD.number;
END
$$;

CREATE TRIGGER invoices_are_immutable
  BEFORE UPDATE OR DELETE ON invoices
  FOR EACH ROW EXECUTE FUNCTION reject_invoice_change();

CREATE TABLE payments (
  org_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  payment_date date NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, invoice_id),
  FOREIGN KEY (org_id, invoice_id) REFERENCES invoices
);
