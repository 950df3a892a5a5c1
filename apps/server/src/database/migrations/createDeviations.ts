export const createDeviationsSql = `
CREATE TYPE deviation_category AS ENUM ('damage', 'safety', 'environment', 'delay', 'other');
CREATE TYPE deviation_severity AS ENUM ('low', 'medium', 'high');
CREATE TYPE deviation_status AS ENUM ('open', 'in_progress', 'closed');

CREATE TABLE deviations (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  project_id uuid,
  asset_id uuid,
  reporter_id uuid NOT NULL,
  category deviation_category NOT NULL,
  severity deviation_severity NOT NULL,
  text text NOT NULL,
  lat double precision,
  lon double precision,
  photo_ids uuid[] NOT NULL,
  status deviation_status NOT NULL DEFAULT 'open',
  close_comment text,
  status_changes jsonb NOT NULL DEFAULT '[]',
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, reporter_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON deviations (company_id, created_at, id);
CREATE INDEX ON deviations (company_id, date);
CREATE INDEX ON deviations (company_id, reporter_id, created_at);
CREATE INDEX ON deviations (company_id, asset_id, created_at);
CREATE INDEX ON deviations (company_id, project_id, created_at);
CREATE INDEX ON deviations (company_id) WHERE status <> 'closed';
CALL enable_tenancy('deviations');
CALL enable_sync('deviations');
`;
