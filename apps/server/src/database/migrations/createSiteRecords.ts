export const createSiteRecordsSql = `
CREATE TYPE quantity_unit AS ENUM ('t', 'm3', 'm', 'm2', 'pcs', 'loads');

CREATE TABLE diary_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  project_id uuid NOT NULL,
  author_id uuid NOT NULL,
  date date NOT NULL,
  weather text NOT NULL,
  text text NOT NULL,
  photo_ids uuid[] NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id),
  FOREIGN KEY (company_id, author_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON diary_entries (company_id, date, id);
CREATE INDEX ON diary_entries (company_id, project_id, date);
CALL enable_tenancy('diary_entries');
CALL enable_sync('diary_entries');

CREATE TABLE work_lines (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  project_id uuid NOT NULL,
  date date NOT NULL,
  user_id uuid NOT NULL,
  asset_id uuid,
  hours numeric(4, 2) NOT NULL,
  material text,
  quantity numeric(12, 3),
  quantity_unit quantity_unit,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, project_id) REFERENCES projects (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id)
);
CREATE INDEX ON work_lines (company_id, date, id);
CREATE INDEX ON work_lines (company_id, project_id, date);
CALL enable_tenancy('work_lines');
CALL enable_sync('work_lines');
`;
