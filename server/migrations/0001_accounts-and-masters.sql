-- Up Migration

-- Each *_key column holds the comparison form of a code. The server computes
-- it, so that uniqueness does not depend on the database's locale.

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL,
  code_key text NOT NULL CONSTRAINT organizations_code_unique UNIQUE,
  name text NOT NULL,
  master_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Every master version that this database has issued. A sync cursor that is
-- not listed was issued after the backup from which the database was restored.
CREATE TABLE master_versions (
  org_id uuid NOT NULL REFERENCES organizations,
  master_version bigint NOT NULL,
  PRIMARY KEY (org_id, master_version)
);

CREATE TABLE admins (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  login_id text NOT NULL,
  login_key text NOT NULL,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  recovery_code_hash bytea,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id),
  CONSTRAINT admins_login_unique UNIQUE (org_id, login_key)
);

CREATE TABLE users (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  login_id text NOT NULL,
  login_key text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('operator', 'lead')),
  password_hash text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id),
  CONSTRAINT users_login_unique UNIQUE (org_id, login_key)
);

CREATE TABLE terminals (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  code text NOT NULL,
  code_key text NOT NULL,
  name text NOT NULL,
  device_id text,
  bound_at timestamptz,
  last_sync_at timestamptz,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, code_key),
  CHECK ((device_id IS NULL) = (bound_at IS NULL))
);

CREATE TABLE admin_sessions (
  token_hash bytea NOT NULL,
  org_id uuid NOT NULL,
  admin_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (token_hash, org_id),
  FOREIGN KEY (org_id, admin_id) REFERENCES admins
);
CREATE INDEX ON admin_sessions (org_id, admin_id);

CREATE TABLE terminal_sessions (
  token_hash bytea NOT NULL,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  terminal_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (token_hash, org_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, terminal_id) REFERENCES terminals
);
CREATE INDEX ON terminal_sessions (org_id, user_id);
CREATE INDEX ON terminal_sessions (org_id, terminal_id);

CREATE TABLE throttled_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON throttled_attempts (key_hash);
CREATE INDEX ON throttled_attempts (expires_at);

CREATE TABLE label_formats (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('scm', 'custom')),
  name text NOT NULL,
  symbology text NOT NULL CHECK (symbology IN ('code128', 'itf', 'qr', 'ean13')),
  length integer,
  prefix text,
  store_code_start integer NOT NULL,
  store_code_length integer NOT NULL,
  serial_start integer NOT NULL,
  serial_length integer NOT NULL,
  sample_label text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  master_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);

CREATE TABLE document_settings (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  title text NOT NULL,
  layout text NOT NULL CHECK (layout IN ('combined', 'perStore')),
  show_serials boolean NOT NULL,
  footer_text text NOT NULL,
  paper text NOT NULL CHECK (paper IN ('A4', 'Letter')),
  active boolean NOT NULL DEFAULT true,
  master_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);

CREATE TABLE customers (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  code text NOT NULL,
  code_key text NOT NULL,
  name text NOT NULL,
  document_setting_id uuid,
  active boolean NOT NULL DEFAULT true,
  master_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  CONSTRAINT customers_code_unique UNIQUE (org_id, code_key),
  CONSTRAINT customers_document_setting_exists
    FOREIGN KEY (org_id, document_setting_id) REFERENCES document_settings
);

CREATE TABLE customer_label_formats (
  org_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  label_format_id uuid NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (org_id, customer_id, label_format_id),
  FOREIGN KEY (org_id, customer_id) REFERENCES customers,
  CONSTRAINT customer_label_formats_format_exists
    FOREIGN KEY (org_id, label_format_id) REFERENCES label_formats
);

CREATE TABLE stores (
  org_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL,
  code text NOT NULL,
  code_key text NOT NULL,
  name text NOT NULL,
  sort_order integer NOT NULL,
  active boolean NOT NULL DEFAULT true,
  master_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  CONSTRAINT stores_code_unique UNIQUE (org_id, customer_id, code_key),
  FOREIGN KEY (org_id, customer_id) REFERENCES customers
);
CREATE INDEX ON stores (org_id, master_version);
