export const createDevicesSql = `
CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE devices (
  token_family_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  push_id text NOT NULL UNIQUE,
  platform device_platform NOT NULL,
  FOREIGN KEY (company_id, token_family_id) REFERENCES token_families (company_id, id) ON DELETE CASCADE
);
CALL enable_tenancy('devices');
`;
