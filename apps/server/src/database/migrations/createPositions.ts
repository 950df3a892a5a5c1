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
`;
