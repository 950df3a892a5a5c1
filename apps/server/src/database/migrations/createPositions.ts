export const createPositionsSql = `
CREATE TABLE positions (
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  speed_kmh real NOT NULL,
  ignition boolean,
  PRIMARY KEY (asset_id, at) INCLUDE (company_id, lat, lon, speed_kmh, ignition),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id)
);
CALL enable_tenancy('positions');

-- The low fillfactor keeps each update on its page, where it needs no new index entry.
CREATE TABLE latest_positions (
  LIKE positions,
  PRIMARY KEY (company_id, asset_id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id)
) WITH (fillfactor = 30);
CALL enable_tenancy('latest_positions');

-- Includes trackers that no asset has, so that an admin can find a mistyped tracker_id.
CREATE TABLE tracker_contacts (
  company_id uuid NOT NULL REFERENCES companies,
  tracker_id text NOT NULL,
  last_contact_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, tracker_id)
) WITH (fillfactor = 50);
CALL enable_tenancy('tracker_contacts');

CREATE TABLE ingest_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  UNIQUE (company_id, id)
);
CALL enable_tenancy('ingest_tokens');
`;
