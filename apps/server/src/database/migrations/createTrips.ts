export const createTripsSql = `
CREATE TYPE trip_type AS ENUM ('business', 'private');
CREATE TYPE trip_source AS ENUM ('auto', 'manual');
CREATE TYPE trip_state AS ENUM ('unconfirmed', 'confirmed');

CREATE TABLE trips (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  user_id uuid,
  date date NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  start_place text NOT NULL,
  end_place text NOT NULL,
  km double precision NOT NULL,
  purpose text NOT NULL,
  contact_name text,
  type trip_type NOT NULL,
  source trip_source NOT NULL,
  state trip_state NOT NULL,
  -- Set once a foreman has assigned the driver or the driver has edited the trip. Detection then keeps user_id.
  is_driver_fixed boolean NOT NULL DEFAULT false,
  private_start_user_id uuid,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON trips (company_id, date, id);
CREATE INDEX ON trips (company_id, asset_id, started_at);
CREATE INDEX ON trips (company_id, asset_id, ended_at);
CREATE INDEX ON trips (company_id, user_id, date, id);
CREATE INDEX ON trips (company_id) WHERE state = 'unconfirmed';
CALL enable_tenancy('trips');
CALL enable_sync('trips');

-- Trips that late positions merged or removed. A phone may still hold a queued confirmation of one.
CREATE TABLE superseded_trips (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  asset_id uuid NOT NULL,
  user_id uuid,
  date date NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  km double precision NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CALL enable_tenancy('superseded_trips');

-- Time ranges that await detection. Ingest appends to it, so it has no unique or foreign key to wait for or check.
CREATE TABLE trip_detection_requests (
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  from_at timestamptz NOT NULL,
  to_at timestamptz NOT NULL
);
CREATE INDEX ON trip_detection_requests (company_id, from_at);
CREATE INDEX ON trip_detection_requests (asset_id);
CALL enable_tenancy('trip_detection_requests');

CREATE TABLE odometer_readings (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  asset_id uuid NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz NOT NULL,
  odometer_km numeric(9, 1) NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, asset_id) REFERENCES assets (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON odometer_readings (company_id, asset_id, at);
CREATE INDEX ON odometer_readings (company_id, at);
CALL enable_tenancy('odometer_readings');
CALL enable_sync('odometer_readings');

CREATE TABLE gazetteer_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  radius_m integer NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);
CALL enable_tenancy('gazetteer_entries');
CALL enable_sync('gazetteer_entries');
`;
