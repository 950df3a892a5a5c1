export const createAccountsSql = `
CREATE TYPE user_role AS ENUM ('operator', 'foreman', 'admin');
CREATE TYPE language_code AS ENUM ('en', 'sv');
CREATE TYPE code_purpose AS ENUM ('invitation', 'password_reset');

-- accounts, password_codes and rate_limits belong to no company, and the tenant role cannot read them.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text
);

CREATE TABLE password_codes (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  purpose code_purpose,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, purpose)
);

CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Adds to a fixed-window counter. window_end applies when the counter is new or has expired.
CREATE FUNCTION count_attempts(counter_key text, added_count integer, counted_at timestamptz, window_end timestamptz)
RETURNS rate_limits LANGUAGE sql SECURITY DEFINER SET search_path = '' AS $$
  INSERT INTO public.rate_limits AS counter VALUES (counter_key, added_count, window_end)
  ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = added_count + CASE WHEN counter.expires_at > counted_at THEN counter.attempt_count ELSE 0 END,
    expires_at = CASE WHEN counter.expires_at > counted_at THEN counter.expires_at ELSE window_end END
  RETURNING *
$$;
REVOKE EXECUTE ON FUNCTION count_attempts FROM PUBLIC;
GRANT EXECUTE ON FUNCTION count_attempts TO groundworks_tenant;

CREATE FUNCTION upsert_account(account_email text) RETURNS uuid LANGUAGE sql SECURITY DEFINER SET search_path = '' AS $$
  INSERT INTO public.accounts (email) VALUES (account_email)
  ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
$$;
REVOKE EXECUTE ON FUNCTION upsert_account FROM PUBLIC;
GRANT EXECUTE ON FUNCTION upsert_account TO groundworks_tenant;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  auth_subject uuid REFERENCES accounts,
  name text NOT NULL,
  email text,
  role user_role NOT NULL,
  language language_code NOT NULL,
  notify_messages boolean NOT NULL DEFAULT true,
  notify_plan boolean NOT NULL DEFAULT true,
  notify_deviations boolean NOT NULL DEFAULT true,
  settings_updated_at timestamptz,
  is_active boolean NOT NULL DEFAULT true,
  is_invitation_accepted boolean NOT NULL DEFAULT false,
  is_erased boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  CONSTRAINT users_company_account_key UNIQUE (auth_subject, company_id)
);
CREATE UNIQUE INDEX users_active_account_key ON users (auth_subject) WHERE is_active;
CALL enable_tenancy('users');
CALL enable_sync('users');

-- One sign-in on one device. Deleting the row revokes its access and refresh tokens.
CREATE TABLE token_families (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  last_used_token_hash text,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON token_families (company_id, user_id);
CALL enable_tenancy('token_families');

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  token_family_id uuid NOT NULL,
  parent_token_hash text,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, token_family_id) REFERENCES token_families (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (company_id, token_family_id);
CALL enable_tenancy('refresh_tokens');
`;
