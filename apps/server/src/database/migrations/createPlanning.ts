export const createPlanningSql = `
CREATE TYPE asset_kind AS ENUM ('machine', 'vehicle');
CREATE TYPE project_status AS ENUM ('active', 'closed');

-- Lets an import name the rows that users_active_account_key would refuse. It reveals nothing else of other companies.
CREATE FUNCTION filter_active_emails(emails text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = '' AS $$
  SELECT accounts.email FROM public.accounts JOIN public.users ON users.auth_subject = accounts.id
  WHERE accounts.email = ANY(emails) AND users.is_active
$$;
REVOKE EXECUTE ON FUNCTION filter_active_emails FROM PUBLIC;
GRANT EXECUTE ON FUNCTION filter_active_emails TO groundworks_tenant;

CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  asset_kind asset_kind NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  items jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX ON checklist_templates (company_id, asset_kind) WHERE is_default;
CALL enable_tenancy('checklist_templates');
CALL enable_sync('checklist_templates');

CREATE TABLE assets (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  kind asset_kind NOT NULL,
  name text NOT NULL,
  reg_no text,
  tracker_id text,
  checklist_id uuid,
  default_driver_id uuid,
  inspection_due_date date,
  out_of_service boolean NOT NULL DEFAULT false,
  is_active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  CONSTRAINT assets_tracker_key UNIQUE (company_id, tracker_id) DEFERRABLE,
  FOREIGN KEY (company_id, checklist_id) REFERENCES checklist_templates (company_id, id),
  FOREIGN KEY (company_id, default_driver_id) REFERENCES users (company_id, id)
);
CALL enable_tenancy('assets');
CALL enable_sync('assets');

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  customer_name text NOT NULL,
  customer_email text NOT NULL,
  site_address text NOT NULL,
  status project_status NOT NULL,
  lat double precision,
  lon double precision,
  radius_m integer NOT NULL,
  foreman_id uuid,
  utility_locate_reference text,
  utility_locate_expiry_date date,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, foreman_id) REFERENCES users (company_id, id)
);
CALL enable_tenancy('projects');
CALL enable_sync('projects');

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  project_id uuid NOT NULL,
  date date NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  user_id uuid NOT NULL,
  asset_id uuid,
  notes text NOT NULL,
  published boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id)
);
CREATE INDEX ON jobs (company_id, date, id);
CREATE INDEX ON jobs (company_id, project_id, user_id) WHERE published;
CALL enable_tenancy('jobs');
CALL enable_sync('jobs');

CREATE TABLE checks (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  results jsonb NOT NULL,
  submitted_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON checks (company_id, date, id);
CREATE INDEX ON checks (company_id, asset_id, date, id);
CALL enable_tenancy('checks');
CALL enable_sync('checks');
`;
